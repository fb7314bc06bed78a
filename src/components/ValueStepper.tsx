import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors, type TintName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';
import { useStableCallback } from '@/src/utils/useStableCallback';

import { IconButton } from './IconButton';
import { TapArea } from './TapArea';

// The readout changes on every frame of a drag, and the buttons do not.
const MemoizedIconButton = memo(IconButton);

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
  /** Draws the buttons in this tint, with no background behind them. */
  tintName?: TintName;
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
  tintName,
  style,
  children,
}: ValueStepperProps) {
  const colors = useColors();
  const iconColor = tintName ? colors.tints[tintName].text : colors.text;
  const decrementValue = useStableCallback(() => onStep(-1));
  const incrementValue = useStableCallback(() => onStep(1));

  return (
    <View style={[styles.stepper, !tintName && { backgroundColor: colors.control }, style]}>
      <MemoizedIconButton {...decrementButton} color={iconColor} onTap={decrementValue} />
      {entryButton ? (
        <TapArea {...entryButton} accessibilityHint="Opens numeric entry" style={styles.readout}>
          {children}
        </TapArea>
      ) : (
        <View accessible style={styles.readout}>
          {children}
        </View>
      )}
      <MemoizedIconButton {...incrementButton} color={iconColor} onTap={incrementValue} />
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
