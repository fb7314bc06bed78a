import { useLocalSearchParams } from 'expo-router';

import { decodeFileUriParameter } from '@/src/screens/import/fileUriParameter';
import { IncomingFileScreen } from '@/src/screens/import/IncomingFileScreen';
import { closeOverlayRoute } from '@/src/screens/routerNavigation';

export default function IncomingFileRoute() {
  const { file } = useLocalSearchParams();
  const fileUri = typeof file === 'string' ? decodeFileUriParameter(file) : undefined;
  return <IncomingFileScreen fileUri={fileUri} onClose={closeOverlayRoute} />;
}
