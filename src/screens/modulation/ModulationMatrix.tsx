import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { DoneButton } from '@/src/components/DoneButton';
import { EmptyState } from '@/src/components/EmptyState';
import { GlassButton } from '@/src/components/GlassButton';
import { useLayout } from '@/src/layout/LayoutContext';
import { MAX_ROUTE_COUNT } from '@/src/patch/patch';
import { createAddRouteEdit, findFreeSlotIndex } from '@/src/patch/routeEdits';
import { listUsedSlotIndices } from '@/src/patch/routes';
import { useServices } from '@/src/services/ServicesContext';
import { usePatchNumbers } from '@/src/state/patchHooks';
import { useStores } from '@/src/state/StoresContext';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { RouteList } from './RouteList';

const FULL_MESSAGE = `All ${MAX_ROUTE_COUNT} routes are in use. Delete one to add another.`;

/** The heading and the list of routes. It has a Done button when `onDone` is given. */
export function ModulationMatrix({ onDone }: { onDone?: () => void }) {
  const { warning } = useColors().tints;
  const { isShort } = useLayout();
  const { system } = useServices();
  const { patchStore } = useStores();
  const slotIndices = usePatchNumbers(listUsedSlotIndices);
  const [slotIndexToReveal, setSlotIndexToReveal] = useState<number | null>(null);
  const freeSlotIndex = findFreeSlotIndex(slotIndices);
  const isFull = freeSlotIndex === undefined;

  function addRoute() {
    if (isFull) return;
    const { patch, applyEdit } = patchStore.getState();
    setSlotIndexToReveal(freeSlotIndex);
    applyEdit(createAddRouteEdit(patch, freeSlotIndex, system.createUuid()));
    system.playHaptic('light');
    AccessibilityInfo.announceForAccessibility(`Route ${freeSlotIndex + 1} added`);
  }

  return (
    <View style={styles.matrix}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText variant={onDone ? 'title' : 'sectionTitle'} accessibilityRole="header">
            Modulation
          </AppText>
          <AppText variant="caption" isSecondary color={isFull ? warning.text : undefined}>
            {isFull ? FULL_MESSAGE : `${slotIndices.length} of ${MAX_ROUTE_COUNT} routes`}
          </AppText>
        </View>
        <GlassButton
          label="Add route"
          icon="plus"
          accessibilityHint={isFull ? FULL_MESSAGE : undefined}
          isDisabled={isFull}
          onTap={addRoute}
        />
        {onDone && <DoneButton onTap={onDone} />}
      </View>
      {slotIndices.length === 0 ? (
        <EmptyState
          icon="point.3.connected.trianglepath.dotted"
          title="No routes – tap + to add."
          message={
            isShort
              ? undefined
              : 'A route lets an LFO, an envelope or your playing move a pitch, a level or a delay.'
          }
        />
      ) : (
        <RouteList
          slotIndices={slotIndices}
          slotIndexToReveal={slotIndexToReveal}
          onReveal={() => setSlotIndexToReveal(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  matrix: { flexGrow: 1, flexShrink: 1, gap: SPACING.tight },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.margin },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.margin,
  },
});
