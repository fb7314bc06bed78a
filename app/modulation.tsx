import { ModulationScreen } from '@/src/screens/modulation/ModulationScreen';
import { closeOverlayRoute } from '@/src/screens/routerNavigation';

export default function ModulationRoute() {
  return <ModulationScreen onClose={closeOverlayRoute} />;
}
