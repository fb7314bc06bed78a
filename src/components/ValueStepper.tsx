import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { IconButton } from './IconButton';
import { TapArea } from './TapArea';

interface StepButton {
  accessibilityLabel: string;
  icon: SymbolName;
  isDisabled: boolean;
}

interface ValueStepperProps {
  decrementButton: StepButton;
  incrementButton: StepButton;
  onStep: (direction: 1 | -1) => void;
  /** Makes the readout a button that opens numeric entry. */
  entryButton?: { accessibilityLabel: string; onTap: () => void };
  style?: StyleProp<ViewStyle>;
  /** The readout. */
  children: ReactNode;
}

/** A readout between two step buttons. */
export function ValueStepper({
  decrementButton,
  incrementButton,
  onStep,
  entryButton,
  style,
  children,
}: ValueStepperProps) {
  const colors = useColors();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.control }, style]}>
      <IconButton {...decrementButton} color={colors.text} onTap={() => onStep(-1)} />
      {entryButton ? (
        <TapArea {...entryButton} accessibilityHint="Opens numeric entry" style={styles.readout}>
          {children}
        </TapArea>
      ) : (
        <View accessible style={styles.readout}>
          {children}
        </View>
      )}
      <IconButton {...incrementButton} color={colors.text} onTap={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADII.tool },
  readout: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
