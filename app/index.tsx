import { PanelScreen } from '@/src/screens/panel/PanelScreen';
import { openOverlayRoute } from '@/src/screens/routerNavigation';

export default function PanelRoute() {
  return <PanelScreen onOpenOverlay={openOverlayRoute} />;
}
