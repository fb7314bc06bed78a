import { StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { AppText } from '@/src/components/AppText';
import { BipolarSlider } from '@/src/components/BipolarSlider';
import { useFontMultiplier } from '@/src/components/useFontMultiplier';
import { ValueStepper } from '@/src/components/ValueStepper';
import { getParameterName } from '@/src/patch/parameter';
import type { RouteSlotParameters } from '@/src/patch/parameterTable';
import {
  convertAmountToPosition,
  convertPositionToAmount,
  stepAmount,
} from '@/src/patch/routeAmount';
import { formatRouteAmount, formatRouteEffect } from '@/src/patch/routeEffect';
import { useServices } from '@/src/services/ServicesContext';
import {
  useEditGesture,
  useParameterValue,
  usePatchStore,
  useSelectedOption,
} from '@/src/state/patchHooks';
import { useOpenValueDialog } from '@/src/state/storeHooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

/** The slider distance of one VoiceOver swipe; the step buttons adjust finely. */
const ACCESSIBILITY_POSITION_STEP = 0.1;
const READOUT_WIDTH = 82;

/** The slider, the step buttons and the readout of one route's amount. */
export function RouteAmount({ slot }: { slot: RouteSlotParameters }) {
  const { address, min, max } = slot.amount;
  const { system } = useServices();
  const source = useSelectedOption(slot.source);
  const destination = useSelectedOption(slot.destination);
  const amount = useParameterValue(slot.amount);
  const setParameter = usePatchStore((state) => state.setParameter);
  const editGesture = useEditGesture();
  const openDialog = useOpenValueDialog();
  // Without a definite width, Yoga lets the growing readout take the slider's space.
  const stepperWidth = 2 * MIN_TOUCH_SIZE + READOUT_WIDTH * useFontMultiplier();

  const name = getParameterName(slot.amount);
  const position = convertAmountToPosition(amount);
  const amountText = formatRouteAmount(amount);
  const effectText = formatRouteEffect({ source, destination, amount });

  function handleDrag(nextPosition: number) {
    const value = convertPositionToAmount(nextPosition);
    const hasReachedCenter = amount !== 0 && value * amount <= 0;
    const hasReachedEnd = value !== amount && (value === min || value === max);
    if (hasReachedCenter || hasReachedEnd) system.playHaptic('light');
    editGesture.applyChanges([{ address, value }]);
  }

  function handleStep(direction: 1 | -1) {
    setParameter(address, stepAmount(amount, direction));
    system.playHaptic('light');
  }

  function handleAccessibilityStep(direction: 1 | -1) {
    setParameter(
      address,
      convertPositionToAmount(position + direction * ACCESSIBILITY_POSITION_STEP),
    );
  }

  return (
    <View style={styles.row}>
      <BipolarSlider
        {...getAdjustableProps({
          label: name,
          valueText: `${amountText}, ${effectText}`,
          onStep: handleAccessibilityStep,
        })}
        position={position}
        tintName="modulation"
        onDrag={handleDrag}
        onDragEnd={editGesture.end}
        style={styles.slider}
      />
      <ValueStepper
        decrementButton={{
          accessibilityLabel: `Decrease ${name}`,
          icon: 'minus',
          isDisabled: amount === min,
        }}
        incrementButton={{
          accessibilityLabel: `Increase ${name}`,
          icon: 'plus',
          isDisabled: amount === max,
        }}
        onStep={handleStep}
        entryButton={{
          accessibilityLabel: `${name}: ${amountText}`,
          onTap: () => openDialog({ kind: 'parameter', parameter: slot.amount }),
        }}
        tintName="modulation"
        style={{ width: stepperWidth }}
      >
        <AppText variant="sectionTitle" isNumeric isScalable>
          {amountText}
        </AppText>
        <AppText variant="label" isSecondary isScalable>
          {effectText}
        </AppText>
      </ValueStepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, marginHorizontal: SPACING.tight },
});
