import { StyleSheet } from 'react-native';

import { MeasuredView } from '@/src/components/MeasuredView';
import { OverlayCard } from '@/src/components/OverlayCard';
import type { PairIndex } from '@/src/patch/patch';

import { EditedOscillatorProvider } from './EditedOscillator';
import { EditorLayout } from './EditorLayout';

interface PartialEditorScreenProps {
  initialOscillatorIndex: PairIndex;
  onClose: () => void;
}

export function PartialEditorScreen({ initialOscillatorIndex, onClose }: PartialEditorScreenProps) {
  return (
    <EditedOscillatorProvider initialOscillatorIndex={initialOscillatorIndex}>
      <OverlayCard onClose={onClose} style={styles.card}>
        <MeasuredView testID="partial-editor" style={styles.fill}>
          {(size) => <EditorLayout size={size} onDone={onClose} />}
        </MeasuredView>
      </OverlayCard>
    </EditedOscillatorProvider>
  );
}

const styles = StyleSheet.create({
  // The card fills the panel area, so its shadow would fall only on the keyboard.
  card: { flex: 1, boxShadow: 'none' },
  fill: { flex: 1 },
});
