import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { RouteRow } from './RouteRow';

const MIN_WIDTH_FOR_SINGLE_LINE = 640;

interface RouteListProps {
  slotIndices: readonly number[];
  /** The list scrolls to this slot's row once it is laid out, and then calls `onReveal`. */
  slotIndexToReveal: number | null;
  onReveal: () => void;
}

export function RouteList({ slotIndices, slotIndexToReveal, onReveal }: RouteListProps) {
  const colors = useColors();
  const { width, variant } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowStyle = {
    borderColor: colors.separator,
    paddingVertical: variant === 'compact' ? SPACING.tight : SPACING.margin,
  };

  function handleRowLayout(slotIndex: number, y: number) {
    if (slotIndex !== slotIndexToReveal) return;
    scrollViewRef.current?.scrollTo({ y, animated: false });
    onReveal();
  }

  return (
    <ScrollView ref={scrollViewRef} testID="route-list" alwaysBounceVertical={false}>
      {slotIndices.map((slotIndex, rowIndex) => (
        <View
          key={slotIndex}
          onLayout={({ nativeEvent }) => handleRowLayout(slotIndex, nativeEvent.layout.y)}
          style={[rowStyle, rowIndex > 0 && styles.separatedRow]}
        >
          <RouteRow slotIndex={slotIndex} isStacked={width < MIN_WIDTH_FOR_SINGLE_LINE} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ separatedRow: { borderTopWidth: StyleSheet.hairlineWidth } });
