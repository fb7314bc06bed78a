import { useGlobalSearchParams } from 'expo-router';

import { IncomingFileScreen } from '@/src/screens/import/IncomingFileScreen';
import { closeOverlayRoute } from '@/src/screens/routerNavigation';

export default function IncomingFileRoute() {
  // `useLocalSearchParams` decodes a second time, which would corrupt the URI's own escapes.
  const { fileUri } = useGlobalSearchParams<{ fileUri?: string }>();
  return <IncomingFileScreen fileUri={fileUri} onClose={closeOverlayRoute} />;
}
