import { NumberEntry } from '@/src/components/NumberEntry';
import type { NumberSpec } from '@/src/patch/formatValue';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/patch/formulas';
import { useSetting } from '@/src/state/standalone/standaloneHooks';

const TEMPO_SPEC: NumberSpec = {
  unit: 'bpm',
  min: MIN_TEMPO_BPM,
  max: MAX_TEMPO_BPM,
  isInteger: false,
};

/** The body of a dialog in which the tempo is typed. */
export function TempoEntry({ onClose }: { onClose: () => void }) {
  const [tempoBpm, setTempoBpm] = useSetting('tempoBpm');

  function submitTempo(typedTempoBpm: number) {
    setTempoBpm(typedTempoBpm);
    onClose();
  }

  return (
    <NumberEntry spec={TEMPO_SPEC} value={tempoBpm} onSubmit={submitTempo} onCancel={onClose} />
  );
}
