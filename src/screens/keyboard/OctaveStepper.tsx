import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { TapArea } from '@/src/components/TapArea';
import { getTouchTargetStyle } from '@/src/components/touchTarget';
import type { Size } from '@/src/layout/layout';
import { useServices } from '@/src/services/ServicesContext';
import { useKeyboardStore } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

import {
  formatNote,
  getMaxLowestOctave,
  getOctaveStartNote,
  MIN_LOWEST_OCTAVE,
} from './keyGeometry';

const RANGE_LABEL_WIDTH = 44;
const MIN_WIDTH_FOR_RANGE_LABEL = 104;

const STEP_BUTTONS = [
  { label: 'Octave down', icon: 'minus', direction: -1, alignItems: 'flex-start' },
  { label: 'Octave up', icon: 'plus', direction: 1, alignItems: 'flex-end' },
] as const;

export interface KeyRange {
  lowestOctave: number;
  keyCount: number;
}

function formatRange(lowestOctave: number, keyCount: number, separator: string): string {
  const lowestNote = getOctaveStartNote(lowestOctave);
  return [lowestNote, lowestNote + keyCount - 1].map(formatNote).join(separator);
}

/** Each half is a button. The range is drawn across both, which saves the width of a label. */
export function OctaveStepper({ lowestOctave, keyCount, width, height }: KeyRange & Size) {
  const colors = useColors();
  const { system } = useServices();
  const setLowestOctave = useKeyboardStore((state) => state.setLowestOctave);
  const hasRangeLabel = width >= MIN_WIDTH_FOR_RANGE_LABEL;
  const iconAreaWidth = (width - (hasRangeLabel ? RANGE_LABEL_WIDTH : 0)) / 2;

  function selectOctave(octave: number) {
    setLowestOctave(octave);
    system.playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatRange(octave, keyCount, ' to '));
  }

  return (
    <View style={[styles.stepper, { width, backgroundColor: colors.control }]}>
      {hasRangeLabel && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
          <AppText variant="value">{formatRange(lowestOctave, keyCount, '–')}</AppText>
        </View>
      )}
      {STEP_BUTTONS.map(({ label, icon, direction, alignItems }) => {
        const octave = lowestOctave + direction;
        return (
          <TapArea
            key={label}
            accessibilityLabel={label}
            isDisabled={octave < MIN_LOWEST_OCTAVE || octave > getMaxLowestOctave(keyCount)}
            onTap={() => selectOctave(octave)}
            style={[styles.button, getTouchTargetStyle(height), { alignItems }]}
          >
            <View style={[styles.centered, { width: iconAreaWidth, height }]}>
              <Icon name={icon} size={16} color={colors.text} />
            </View>
          </TapArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADII.control },
  button: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
