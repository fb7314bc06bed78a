import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { Pill } from '@/src/components/Pill';
import { TapArea } from '@/src/components/TapArea';
import { getParameterName, type ChoiceParameter } from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';
import { useParameterValue, usePatchStore } from '@/src/state/patchHooks';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';

const FACE_HEIGHT = 36;

interface RoutePickerProps {
  parameter: ChoiceParameter;
  isTinted?: boolean;
  /** A second line that says why the route is not heard. */
  warning?: string;
}

/** Numbered options come first, so that each pair, such as LFO 1 and LFO 2, shares a row. */
function listOptions({ optionLabels }: ChoiceParameter) {
  const getRank = (label: string) => (/\d/.test(label) ? 0 : 1);
  return [...optionLabels.entries()].sort(
    ([, first], [, second]) => getRank(first) - getRank(second),
  );
}

/** Shows the source or the destination of a route, and opens the list of choices. */
export function RoutePicker({ parameter, isTinted = false, warning }: RoutePickerProps) {
  const colors = useColors();
  const { system } = useServices();
  const selectedIndex = useParameterValue(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  const name = getParameterName(parameter);
  const selectedLabel = parameter.optionLabels[selectedIndex];
  const { fill, text } = isTinted
    ? colors.tints.modulation
    : { fill: colors.control, text: colors.text };

  function selectOption(index: number) {
    setParameter(parameter.address, index);
    system.playHaptic('selection');
    closeDialog();
  }

  return (
    <>
      <TapArea
        accessibilityLabel={`${name}: ${selectedLabel}${warning ? `, ${warning}` : ''}`}
        onTap={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.face, { backgroundColor: fill }]}>
          <AppText
            variant="control"
            weight={isTinted ? 'semibold' : 'medium'}
            color={text}
            isCentered
            isScalable
          >
            {selectedLabel}
          </AppText>
          {warning !== undefined && (
            <AppText variant="label" color={colors.tints.warning.text} isCentered isScalable>
              {warning}
            </AppText>
          )}
        </View>
      </TapArea>
      {isOpen && (
        <Dialog title={name} onDismiss={closeDialog}>
          <View style={styles.options}>
            {listOptions(parameter).map(([index, label]) => (
              <Pill
                key={label}
                label={label}
                icon={index === selectedIndex ? 'checkmark' : undefined}
                isSelected={index === selectedIndex}
                tintName="modulation"
                height={FACE_HEIGHT}
                onTap={() => selectOption(index)}
                style={styles.option}
              />
            ))}
          </View>
          <DialogActions actions={[{ label: 'Cancel', onTap: closeDialog }]} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  face: {
    minHeight: FACE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tight,
    borderRadius: RADII.control,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  option: { flexGrow: 1, flexBasis: '40%' },
});
