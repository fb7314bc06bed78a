import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { ValueStepper } from '@/src/components/ValueStepper';
import { formatNumber } from '@/src/patch/formatValue';
import { getLofiStep, MAX_LOFI_STEP } from '@/src/patch/formulas';
import { useServices } from '@/src/services/ServicesContext';
import { useOpenValueDialog } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { useEditedOscillator, useSelectedPartialIndex } from './EditedOscillator';
import { usePartial } from './partialHooks';
import { describePartialInterval } from './partialText';

interface StepperProps {
  style?: StyleProp<ViewStyle>;
}

/** Moves the selection by one partial. */
export function SelectionStepper({ style }: StepperProps) {
  const { system } = useServices();
  const { partialCount, tintName, selectPartial } = useEditedOscillator();
  const tint = useColors().tints[tintName];
  const index = useSelectedPartialIndex();

  function stepSelection(direction: 1 | -1) {
    selectPartial(index + direction);
    system.playHaptic('selection');
  }

  return (
    <ValueStepper
      decrementButton={{
        accessibilityLabel: 'Previous partial',
        icon: 'chevron.left',
        isDisabled: index === 0,
      }}
      incrementButton={{
        accessibilityLabel: 'Next partial',
        icon: 'chevron.right',
        isDisabled: index === partialCount - 1,
      }}
      onStep={stepSelection}
      style={style}
    >
      <AppText variant="label" isSecondary>
        Partial
      </AppText>
      <AppText variant="sectionTitle" color={tint.text} isNumeric>
        {index + 1}
      </AppText>
    </ValueStepper>
  );
}

/** The level of the selected partial: a readout, step buttons and numeric entry. */
export function LevelStepper({ isLarge = false, style }: StepperProps & { isLarge?: boolean }) {
  const isLofi = useEditedOscillator().resolution === 'lofi';
  const { parameter, level, levelText, stepLevel } = usePartial(useSelectedPartialIndex());
  const openDialog = useOpenValueDialog();

  return (
    <ValueStepper
      decrementButton={{
        accessibilityLabel: 'Decrease level',
        icon: 'minus',
        isDisabled: level === parameter.min,
      }}
      incrementButton={{
        accessibilityLabel: 'Increase level',
        icon: 'plus',
        isDisabled: level === parameter.max,
      }}
      onStep={stepLevel}
      entryButton={{
        accessibilityLabel: `${parameter.label} level: ${levelText}`,
        onTap: () => openDialog({ kind: 'parameter', parameter }),
      }}
      style={[isLarge && styles.largeStepper, style]}
    >
      <View style={styles.readout}>
        <AppText variant={isLarge ? 'readout' : 'sectionTitle'} isNumeric>
          {isLofi ? getLofiStep(level) : formatNumber('percent', level)}
        </AppText>
        {isLofi && (
          <AppText variant={isLarge ? 'body' : 'caption'} isSecondary>
            / {MAX_LOFI_STEP}
          </AppText>
        )}
      </View>
    </ValueStepper>
  );
}

export function IntervalCaption() {
  return (
    <AppText variant="caption" isSecondary isCentered>
      {describePartialInterval(useSelectedPartialIndex())}
    </AppText>
  );
}

const styles = StyleSheet.create({
  largeStepper: { height: 72 },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tight },
});
