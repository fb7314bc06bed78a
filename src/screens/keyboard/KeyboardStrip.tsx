import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/src/components/MeasuredView';
import { useLayout } from '@/src/layout/LayoutContext';
import { useKeyboardStore } from '@/src/state/storeHooks';
import { SPACING } from '@/src/theme/metrics';

import { KeyboardControls } from './KeyboardControls';
import { createKeyShapes, getMaxLowestOctave, getOctaveStartNote } from './keyGeometry';
import { PianoKeys } from './PianoKeys';
import { getStripMetrics } from './stripMetrics';
import { Wheel } from './Wheel';
import { MOD_WHEEL, PITCH_WHEEL } from './wheelSpecs';

interface KeyboardStripProps {
  /** Fills the available height, in a window too low to show the panel as well. */
  isExpanded: boolean;
  /** Shown at the trailing end of the controls. */
  status: ReactNode;
}

/** The keys, the wheels and their controls. */
export function KeyboardStrip({ isExpanded, status }: KeyboardStripProps) {
  const layout = useLayout();
  const { height, hasSideControls, whiteKeyCount } = getStripMetrics(layout, isExpanded);
  const keys = useMemo(() => createKeyShapes(whiteKeyCount), [whiteKeyCount]);
  const lowestOctave = useKeyboardStore((state) =>
    Math.min(state.lowestOctave, getMaxLowestOctave(keys.length)),
  );
  const areWheelsVisible = useKeyboardStore(
    (state) => state.areWheelsRequested || layout.variant !== 'compact',
  );

  return (
    <View
      style={[
        styles.strip,
        isExpanded ? styles.fill : { height },
        layout.isShort && (hasSideControls ? styles.horizontalStrip : styles.paddedStrip),
      ]}
    >
      <KeyboardControls
        keyRange={{ lowestOctave, keyCount: keys.length }}
        isBesideKeys={hasSideControls}
        status={status}
      />
      <View style={styles.playingArea}>
        {areWheelsVisible && <Wheel spec={PITCH_WHEEL} />}
        {areWheelsVisible && <Wheel spec={MOD_WHEEL} />}
        <MeasuredView testID="piano-keys" style={styles.fill}>
          {(size) => (
            <PianoKeys keys={keys} lowestNote={getOctaveStartNote(lowestOctave)} size={size} />
          )}
        </MeasuredView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.gap, paddingHorizontal: SPACING.margin },
  horizontalStrip: { flexDirection: 'row' },
  // The gap above the strip in a short layout is less than the overhang of the touch targets.
  paddedStrip: { paddingTop: SPACING.tight },
  playingArea: { flex: 1, flexDirection: 'row', gap: SPACING.gap },
  fill: { flex: 1 },
});
