import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { AppText } from '@/src/components/AppText';
import { Graph } from '@/src/components/Graph';
import { MeasuredView } from '@/src/components/MeasuredView';
import { PartialBars } from '@/src/components/PartialBars';
import type { Size } from '@/src/layout/layout';
import { useIsToggleOn } from '@/src/state/patchHooks';
import { applyAlpha, useColors } from '@/src/theme/colors';
import { OPACITIES, RADII, SPACING } from '@/src/theme/metrics';

import { useEditedOscillator, useSelectedPartialIndex } from './EditedOscillator';
import { PartialAxis } from './PartialAxis';
import { usePartial, useSoundingLevels } from './partialHooks';
import { describePartialInterval } from './partialText';
import { getColumnWidth, PLOT_INSET } from './plotGeometry';
import { useDrawingGesture } from './useDrawingGesture';

/** A narrower outline would look like a bar at full level. */
const MIN_OUTLINE_WIDTH = 8;

/** The bars, on which levels are drawn, above their numbers. Fills its parent. */
export function PartialCanvas() {
  return (
    <View style={styles.fill}>
      <MeasuredView testID="partial-canvas" style={styles.fill}>
        {(size) => (
          <>
            <LevelGraph />
            <SelectionOutline canvasWidth={size.width} />
            <DrawingSurface size={size} />
          </>
        )}
      </MeasuredView>
      <PartialAxis />
    </View>
  );
}

function LevelGraph() {
  const colors = useColors();
  const { parameters, resolution, tintName } = useEditedOscillator();
  const levels = useSoundingLevels();
  const isEnabled = useIsToggleOn(parameters.enabled);
  const tint = colors.tints[isEnabled ? tintName : 'inactive'];
  const isSilent = !isEnabled || levels.every((level) => level === 0);

  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <Graph inset={PLOT_INSET} style={StyleSheet.absoluteFill}>
        {(size) => (
          <PartialBars
            size={size}
            levels={levels}
            tint={tint}
            isSegmented={resolution === 'lofi'}
          />
        )}
      </Graph>
      {isSilent && (
        <View style={[styles.hint, { backgroundColor: colors.card }]}>
          <AppText variant="footnote" isSecondary isCentered>
            {isEnabled
              ? 'Drag across the bars to draw a sound.'
              : `${parameters.enabled.section} is off. Turn it on to hear it.`}
          </AppText>
        </View>
      )}
    </View>
  );
}

function SelectionOutline({ canvasWidth }: { canvasWidth: number }) {
  const { partialCount, tintName } = useEditedOscillator();
  const borderColor = applyAlpha(useColors().tints[tintName].solid, OPACITIES.pressed);
  const columnWidth = getColumnWidth(canvasWidth, partialCount);
  const width = Math.max(columnWidth, MIN_OUTLINE_WIDTH);
  const translateX = (useSelectedPartialIndex() + 0.5) * columnWidth - width / 2;
  return <View style={[styles.outline, { width, borderColor, transform: [{ translateX }] }]} />;
}

function DrawingSurface({ size }: { size: Size }) {
  const { partialCount } = useEditedOscillator();
  const gesture = useDrawingGesture(size);
  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {Array.from({ length: partialCount }, (_, index) => (
          <AccessibleBar key={index} index={index} />
        ))}
      </View>
    </GestureDetector>
  );
}

/** The invisible VoiceOver element over one bar. */
function AccessibleBar({ index }: { index: number }) {
  const { selectPartial } = useEditedOscillator();
  const { parameter, levelText, stepLevel } = usePartial(index);

  function handleStep(direction: 1 | -1) {
    selectPartial(index);
    stepLevel(direction);
  }

  return (
    <View
      {...getAdjustableProps({ label: parameter.label, valueText: levelText, onStep: handleStep })}
      accessibilityHint={describePartialInterval(index)}
      // Without this handler, activation sends a touch to the center, which would set the level.
      onAccessibilityTap={() => selectPartial(index)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  columns: { flexDirection: 'row', padding: PLOT_INSET },
  hint: {
    margin: SPACING.inset,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.tool,
  },
  outline: {
    position: 'absolute',
    left: PLOT_INSET,
    top: PLOT_INSET / 2,
    bottom: PLOT_INSET / 2,
    borderWidth: 1,
    borderRadius: SPACING.tight,
  },
});
