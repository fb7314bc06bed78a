import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Size } from '@/src/layout/layout';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { MeasuredView } from './MeasuredView';

interface GraphProps extends Omit<ViewProps, 'children'> {
  /** The margin between the edge of the view and the plot area. */
  inset?: number;
  /** Returns SVG elements in the coordinates of the plot area. */
  children: (plotSize: Size) => ReactNode;
}

/** A recessed SVG canvas that takes its size from `style`. With a label it is a VoiceOver image. */
export function Graph({ inset = SPACING.gap, style, children, ...viewProps }: GraphProps) {
  const colors = useColors();
  const hasLabel = viewProps.accessibilityLabel !== undefined;
  return (
    <MeasuredView
      accessible={hasLabel}
      accessibilityRole={hasLabel ? 'image' : undefined}
      {...viewProps}
      style={[styles.graph, { backgroundColor: colors.graphBackground }, style]}
    >
      {({ width, height }) => (
        <Svg width={width} height={height} style={styles.canvas}>
          <G transform={`translate(${inset} ${inset})`}>
            {children({
              width: Math.max(0, width - 2 * inset),
              height: Math.max(0, height - 2 * inset),
            })}
          </G>
        </Svg>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  graph: { borderRadius: RADII.control },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
