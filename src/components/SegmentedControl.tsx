import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/src/services/ServicesContext';
import { useColors } from '@/src/theme/colors';
import { RADII, SHADOWS, SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { TapArea } from './TapArea';
import { getTouchTargetStyle } from './touchTarget';

const TRACK_PADDING = 2;

export interface SegmentedControlProps {
  /** Prefixes each segment's VoiceOver label: "Osc 1 Resolution: Lo-fi". */
  groupLabel?: string;
  labels: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Draws a segment in place of its label. */
  renderSegment?: (index: number) => ReactNode;
  /** The visible height. Touch targets extend past it to `MIN_TOUCH_SIZE`. */
  height?: number;
  /** Set when nothing fixes the control's width: Yoga would let growing segments fill the row. */
  isContentSized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl({
  groupLabel,
  labels,
  selectedIndex,
  onSelect,
  renderSegment,
  height = 30,
  isContentSized = false,
  style,
}: SegmentedControlProps) {
  const colors = useColors();
  const { system } = useServices();
  const segmentHeight = height - 2 * TRACK_PADDING;
  const selectedStyle = { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.control };

  function selectSegment(index: number) {
    if (index === selectedIndex) return;
    system.playHaptic('selection');
    onSelect(index);
  }

  return (
    <View style={[styles.track, { backgroundColor: colors.control }, style]}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <TapArea
            key={label}
            accessibilityLabel={groupLabel ? `${groupLabel}: ${label}` : label}
            aria-selected={isSelected}
            onTap={() => selectSegment(index)}
            style={[!isContentSized && styles.target, getTouchTargetStyle(segmentHeight)]}
          >
            <View style={[styles.segment, { height: segmentHeight }, isSelected && selectedStyle]}>
              {renderSegment?.(index) ?? (
                <AppText
                  variant="value"
                  weight={isSelected ? 'semibold' : 'medium'}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {label}
                </AppText>
              )}
            </View>
          </TapArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADII.control },
  target: { flexGrow: 1 },
  segment: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.segment },
  label: { minWidth: 33, paddingHorizontal: SPACING.gap, textAlign: 'center' },
});
