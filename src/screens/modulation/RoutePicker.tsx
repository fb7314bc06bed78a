import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { OptionDialog, type DialogOption } from '@/src/components/OptionDialog';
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
function listOptions({ optionLabels }: ChoiceParameter, selectedIndex: number): DialogOption[] {
  const options = optionLabels.map((label, index): DialogOption => ({
    value: index,
    label,
    icon: index === selectedIndex ? 'checkmark' : undefined,
    tintName: 'modulation',
    style: styles.option,
  }));
  const isNumbered = ({ label }: DialogOption) => /\d/.test(label);
  return [...options.filter(isNumbered), ...options.filter((option) => !isNumbered(option))];
}

/** Shows the source or the destination of a route, and opens the list of choices. */
export function RoutePicker({ parameter, isTinted = false, warning }: RoutePickerProps) {
  const colors = useColors();
  const { system } = useServices();
  const selectedIndex = useParameterValue(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  const [isOpen, setIsOpen] = useState(false);

  const name = getParameterName(parameter);
  const selectedLabel = parameter.optionLabels[selectedIndex];
  const { fill, text } = isTinted
    ? colors.tints.modulation
    : { fill: colors.control, text: colors.text };

  function selectOption(index: number) {
    setParameter(parameter.address, index);
    system.playHaptic('selection');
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
        <OptionDialog
          title={name}
          options={listOptions(parameter, selectedIndex)}
          selectedValue={selectedIndex}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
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
  option: { flexBasis: '40%' },
});
