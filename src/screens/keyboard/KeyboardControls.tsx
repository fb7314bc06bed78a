import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { useLayout } from '@/src/layout/LayoutContext';
import { useServices } from '@/src/services/ServicesContext';
import { useKeyboardStore } from '@/src/state/storeHooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

import { OctaveStepper, type KeyRange } from './OctaveStepper';
import { SIDE_CONTROLS_WIDTH } from './stripMetrics';

const REGULAR_METRICS = {
  height: 30,
  stepperWidth: 132,
  gap: SPACING.gap,
  isPanicIconOnly: false,
  isWheelsIconOnly: false,
};

const SIDE_METRICS = { ...REGULAR_METRICS, height: MIN_TOUCH_SIZE, stepperWidth: 131, gap: 6 };

/** Tightens the row in steps until it fits a layout of `width`. */
function getRowMetrics(width: number) {
  if (width >= 440) return REGULAR_METRICS;
  const phoneMetrics = { ...REGULAR_METRICS, stepperWidth: 110, gap: 5 };
  if (width >= 393) return phoneMetrics;
  if (width >= 375) return { ...phoneMetrics, gap: 4, isPanicIconOnly: true };
  const stepperWidth = 2 * MIN_TOUCH_SIZE;
  return { ...phoneMetrics, stepperWidth, gap: 2, isPanicIconOnly: true, isWheelsIconOnly: true };
}

interface KeyboardControlsProps {
  keyRange: KeyRange;
  /** Arranges the controls in two rows, to stand beside the keys. */
  isBesideKeys: boolean;
  status: ReactNode;
}

export function KeyboardControls({ keyRange, isBesideKeys, status }: KeyboardControlsProps) {
  const layout = useLayout();
  const { engine, system } = useServices();
  const isHoldOn = useKeyboardStore((state) => state.isHoldOn);
  const areWheelsRequested = useKeyboardStore((state) => state.areWheelsRequested);
  const toggleHold = useKeyboardStore((state) => state.toggleHold);
  const toggleWheels = useKeyboardStore((state) => state.toggleWheels);
  const { height, stepperWidth, gap, isPanicIconOnly, isWheelsIconOnly } = isBesideKeys
    ? SIDE_METRICS
    : getRowMetrics(layout.width);
  const pillProps = { height, style: isBesideKeys && styles.stretchedPill };

  function handleHoldTap() {
    toggleHold();
    system.playHaptic('selection');
  }

  function handlePanicTap() {
    engine.allSoundOff();
    system.playHaptic('medium');
  }

  const stepper = <OctaveStepper {...keyRange} width={stepperWidth} height={height} />;
  const trailingStatus = <View style={styles.status}>{status}</View>;
  const pills = (
    <>
      <Pill
        {...pillProps}
        label="Hold"
        accessibilityRole="switch"
        accessibilityHint="Keeps notes sounding after you release their keys"
        isSelected={isHoldOn}
        onTap={handleHoldTap}
      />
      {layout.variant === 'compact' && (
        <Pill
          {...pillProps}
          label="Wheels"
          accessibilityRole="switch"
          icon={isWheelsIconOnly ? 'arrow.up.arrow.down' : undefined}
          isIconOnly={isWheelsIconOnly}
          isSelected={areWheelsRequested}
          onTap={toggleWheels}
        />
      )}
      <Pill
        {...pillProps}
        label="Panic"
        accessibilityHint="Silences every note and echo"
        icon={isPanicIconOnly ? 'speaker.slash' : undefined}
        isIconOnly={isPanicIconOnly}
        onTap={handlePanicTap}
      />
    </>
  );

  if (!isBesideKeys) {
    return (
      <View style={[styles.row, { gap }]}>
        {stepper}
        {pills}
        {trailingStatus}
      </View>
    );
  }
  return (
    <View style={styles.sideBlock}>
      <View style={styles.row}>
        {stepper}
        {trailingStatus}
      </View>
      <View style={[styles.row, { gap }]}>{pills}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sideBlock: { width: SIDE_CONTROLS_WIDTH, justifyContent: 'space-between' },
  stretchedPill: { flexGrow: 1 },
  status: { marginLeft: 'auto' },
});
