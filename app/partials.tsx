import { useLocalSearchParams } from 'expo-router';

import { PartialEditorScreen } from '@/src/screens/partial-editor/PartialEditorScreen';
import { closeOverlayRoute } from '@/src/screens/routerNavigation';

export default function PartialEditorRoute() {
  const { oscillatorIndex } = useLocalSearchParams();
  return (
    <PartialEditorScreen
      initialOscillatorIndex={oscillatorIndex === '1' ? 1 : 0}
      onClose={closeOverlayRoute}
    />
  );
}
