import { PresetBrowserScreen } from '@/src/screens/preset-browser/PresetBrowserScreen';
import { closeOverlayRoute } from '@/src/screens/routerNavigation';

export default function PresetBrowserRoute() {
  return <PresetBrowserScreen onClose={closeOverlayRoute} />;
}
