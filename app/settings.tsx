import { closeOverlayRoute } from '@/src/screens/routerNavigation';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen onClose={closeOverlayRoute} />;
}
