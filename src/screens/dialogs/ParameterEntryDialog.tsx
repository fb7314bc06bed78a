import { Dialog } from '@/src/components/Dialog';
import { NumberEntry } from '@/src/components/NumberEntry';
import { OptionDialog } from '@/src/components/OptionDialog';
import {
  getParameterName,
  type ChoiceParameter,
  type NumberParameter,
} from '@/src/patch/parameter';
import { MidiLearnControl } from '@/src/screens/midi-learn/MidiLearnControl';
import { useParameterValue, usePatchStore } from '@/src/state/patchHooks';

interface ParameterEntryDialogProps {
  parameter: NumberParameter | ChoiceParameter;
  onClose: () => void;
}

/** What a long press on a knob opens: an exact value, and MIDI learn. */
export function ParameterEntryDialog({ parameter, onClose }: ParameterEntryDialogProps) {
  const value = useParameterValue(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  const title = getParameterName(parameter);

  function changeValue(newValue: number) {
    setParameter(parameter.address, newValue);
  }

  function submitValue(newValue: number) {
    changeValue(newValue);
    onClose();
  }

  if (parameter.kind === 'choice') {
    return (
      <OptionDialog
        title={title}
        options={parameter.optionLabels.map((label, index) => ({ value: index, label }))}
        selectedValue={value}
        onSelect={changeValue}
        onDismiss={onClose}
      >
        <MidiLearnControl parameter={parameter} />
      </OptionDialog>
    );
  }

  return (
    <Dialog title={title} hasTextEntry onDismiss={onClose}>
      <NumberEntry spec={parameter} value={value} onSubmit={submitValue} onCancel={onClose}>
        <MidiLearnControl parameter={parameter} />
      </NumberEntry>
    </Dialog>
  );
}
