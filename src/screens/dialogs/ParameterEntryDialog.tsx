import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { NumberEntry } from '@/src/components/NumberEntry';
import { Pill } from '@/src/components/Pill';
import {
  getParameterName,
  type ChoiceParameter,
  type NumberParameter,
} from '@/src/patch/parameter';
import { MidiLearnControl } from '@/src/screens/midi-learn/MidiLearnControl';
import { useParameterValue, usePatchStore } from '@/src/state/patchHooks';
import { SPACING } from '@/src/theme/metrics';

interface ParameterEntryDialogProps {
  parameter: NumberParameter | ChoiceParameter;
  onClose: () => void;
}

/** What a long press on a knob opens: an exact value, and MIDI learn. */
export function ParameterEntryDialog({ parameter, onClose }: ParameterEntryDialogProps) {
  const value = useParameterValue(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  const midiLearnControl = <MidiLearnControl parameter={parameter} />;

  function submitValue(newValue: number) {
    setParameter(parameter.address, newValue);
    onClose();
  }

  return (
    <Dialog
      title={getParameterName(parameter)}
      hasTextEntry={parameter.kind === 'number'}
      onDismiss={onClose}
    >
      {parameter.kind === 'number' ? (
        <NumberEntry spec={parameter} value={value} onSubmit={submitValue} onCancel={onClose}>
          {midiLearnControl}
        </NumberEntry>
      ) : (
        <>
          <View style={styles.options}>
            {parameter.optionLabels.map((label, index) => (
              <Pill
                key={label}
                label={label}
                height={36}
                isSelected={index === value}
                onTap={() => submitValue(index)}
                style={styles.option}
              />
            ))}
          </View>
          {midiLearnControl}
          <DialogActions actions={[{ label: 'Done', onTap: onClose }]} />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  option: { flexGrow: 1 },
});
