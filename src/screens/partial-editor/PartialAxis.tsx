import { memo } from 'react';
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

const LABEL_WIDTH = 20;

/** The partial numbers. Touching them selects a partial without changing its level. */
export function PartialAxis() {
  return (
    <MeasuredView testID="partial-axis" aria-hidden style={styles.axis}>
      {({ width }) => <AxisLabels width={width} />}
    </MeasuredView>
  );
}

/** The selected number, and as many evenly spaced others as fit without touching it. */
function getVisibleNumbers(partialCount: number, selectedNumber: number, columnWidth: number) {
  const minDistance = LABEL_WIDTH / columnWidth;
  const interval = minDistance <= 1 ? 1 : 2 ** Math.ceil(Math.log2(minDistance + 1));
  return Array.from({ length: partialCount }, (_, index) => index + 1).filter((number) => {
    const isOnGrid = number === 1 || number % interval === 0;
    return (
      number === selectedNumber || (isOnGrid && Math.abs(number - selectedNumber) >= minDistance)
    );
  });
}

function AxisLabels({ width }: { width: number }) {
  const { system } = useServices();
  const { partialCount, tintName, selectPartial } = useEditedOscillator();
  const tint = useColors().tints[tintName];
  const selectedIndex = useSelectedPartialIndex();
  const columnWidth = getColumnWidth(width, partialCount);

  const gesture = useStrokeGesture((x) => {
    const index = getPartialIndexAt(x, width, partialCount);
    if (index !== selectedIndex) system.playHaptic('selection');
    selectPartial(index);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.surface}>
        {getVisibleNumbers(partialCount, selectedIndex + 1, columnWidth).map((number) => (
          <AxisLabel
            key={number}
            number={number}
            columnWidth={columnWidth}
            selectionColor={number === selectedIndex + 1 ? tint.text : undefined}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface AxisLabelProps {
  number: number;
  columnWidth: number;
  /** Defined for the selected partial. */
  selectionColor?: string;
}

const AxisLabel = memo(function AxisLabel({ number, columnWidth, selectionColor }: AxisLabelProps) {
  const left = PLOT_INSET + (number - 0.5) * columnWidth - LABEL_WIDTH / 2;
  return (
    <AppText
      variant="caption"
      weight={selectionColor ? 'bold' : 'regular'}
      color={selectionColor}
      isSecondary
      isCentered
      style={[styles.label, { left }]}
    >
      {number}
    </AppText>
  );
});

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT },
  surface: { flex: 1, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' },
});
