import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/src/components/AppText';
import { MeasuredView } from '@/src/components/MeasuredView';
import { useServices } from '@/src/services/ServicesContext';
import { useColors } from '@/src/theme/colors';

import { useEditedOscillator, useSelectedPartialIndex } from './EditedOscillator';
import { getColumnWidth, getPartialIndexAt, PLOT_INSET } from './plotGeometry';
import { useStrokeGesture } from './useStrokeGesture';

export const AXIS_HEIGHT = 26;

const LABEL_WIDTH = 19;

/** The partial numbers. Touching them selects a partial without changing its level. */
export function PartialAxis() {
  return (
    <MeasuredView testID="partial-axis" aria-hidden style={styles.axis}>
      {({ width }) => <SelectionSurface width={width} />}
    </MeasuredView>
  );
}

function SelectionSurface({ width }: { width: number }) {
  const { system } = useServices();
  const { partialCount, selectPartial } = useEditedOscillator();
  const previousIndexRef = useRef<number | null>(null);

  const gesture = useStrokeGesture((x) => {
    const index = getPartialIndexAt(x, width, partialCount);
    if (index !== previousIndexRef.current) system.playHaptic('selection');
    previousIndexRef.current = index;
    selectPartial(index);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.surface}>
        <AxisLabels columnWidth={getColumnWidth(width, partialCount)} />
      </View>
    </GestureDetector>
  );
}

/** Evenly spaced partial numbers that are at least `minDistance` partials apart. */
function getGridNumbers(partialCount: number, minDistance: number): number[] {
  const interval = minDistance <= 1 ? 1 : 2 ** Math.ceil(Math.log2(minDistance + 1));
  return Array.from({ length: partialCount }, (_, index) => index + 1).filter(
    (partialNumber) => partialNumber === 1 || partialNumber % interval === 0,
  );
}

function AxisLabels({ columnWidth }: { columnWidth: number }) {
  const { partialCount, tintName } = useEditedOscillator();
  const tint = useColors().tints[tintName];
  const selectedNumber = useSelectedPartialIndex() + 1;
  const minDistance = LABEL_WIDTH / columnWidth;

  return (
    <>
      {getGridNumbers(partialCount, minDistance).map((partialNumber) => (
        <AxisLabel
          key={partialNumber}
          partialNumber={partialNumber}
          columnWidth={columnWidth}
          isBlank={Math.abs(partialNumber - selectedNumber) < minDistance}
        />
      ))}
      <AxisLabel
        partialNumber={selectedNumber}
        columnWidth={columnWidth}
        selectionColor={tint.text}
      />
    </>
  );
}

interface AxisLabelProps {
  partialNumber: number;
  columnWidth: number;
  /** Makes room for the selected number. The label stays mounted, so a stroke creates no views. */
  isBlank?: boolean;
  /** Defined for the selected partial. */
  selectionColor?: string;
}

const AxisLabel = memo(function AxisLabel({
  partialNumber,
  columnWidth,
  isBlank,
  selectionColor,
}: AxisLabelProps) {
  const left = PLOT_INSET + (partialNumber - 0.5) * columnWidth - LABEL_WIDTH / 2;
  return (
    <AppText
      variant="caption"
      weight={selectionColor ? 'bold' : 'regular'}
      color={selectionColor}
      isSecondary
      isCentered
      style={[styles.label, { left }]}
    >
      {isBlank ? '' : partialNumber}
    </AppText>
  );
});

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT },
  surface: { flex: 1, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' },
});
