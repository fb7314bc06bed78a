import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { getParameterValue } from '@/src/patch/flatPatch';
import type { ToggleParameter } from '@/src/patch/parameter';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { ModDestination } from '@/src/patch/patch';
import { createDeleteRouteEdit } from '@/src/patch/routeEdits';
import { getRouteSlot } from '@/src/patch/routes';
import { useServices } from '@/src/services/ServicesContext';
import { usePatchStore, useSelectedOption } from '@/src/state/patchHooks';
import { useStores } from '@/src/state/StoresContext';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { RouteAmount } from './RouteAmount';
import { RoutePicker } from './RoutePicker';

/** The power switch that must be on for a destination to be heard. */
const DESTINATION_SWITCHES: Partial<Record<ModDestination, ToggleParameter>> = {
  osc1Level: PARAMETERS.osc[0].enabled,
  osc1Pitch: PARAMETERS.osc[0].enabled,
  osc2Level: PARAMETERS.osc[1].enabled,
  osc2Pitch: PARAMETERS.osc[1].enabled,
  delay1Time: PARAMETERS.delay[0].enabled,
  delay1Mix: PARAMETERS.delay[0].enabled,
  delay2Time: PARAMETERS.delay[1].enabled,
  delay2Mix: PARAMETERS.delay[1].enabled,
};

function useDestinationWarning(destination: ModDestination): string | undefined {
  const powerSwitch = DESTINATION_SWITCHES[destination];
  return usePatchStore(({ patch }) =>
    powerSwitch && getParameterValue(patch.values, powerSwitch) === 0
      ? `${powerSwitch.section} is off`
      : undefined,
  );
}

interface RouteRowProps {
  slotIndex: number;
  /** Puts the amount on a second line. */
  isStacked: boolean;
}

export const RouteRow = memo(function RouteRow({ slotIndex, isStacked }: RouteRowProps) {
  const colors = useColors();
  const { system } = useServices();
  const { patchStore } = useStores();
  const slot = getRouteSlot(slotIndex);
  const routeName = slot.enabled.section;
  const warning = useDestinationWarning(useSelectedOption(slot.destination));

  function deleteRoute() {
    const { patch, applyEdit } = patchStore.getState();
    applyEdit(createDeleteRouteEdit(patch, slotIndex));
    system.playHaptic('medium');
    AccessibilityInfo.announceForAccessibility(`${routeName} deleted`);
  }

  return (
    <>
      <View style={styles.line}>
        <View style={[styles.endpoints, isStacked ? styles.fill : styles.inlineEndpoints]}>
          <RoutePicker parameter={slot.source} isTinted />
          <Icon name="arrow.right" size={16} color={colors.secondaryText} />
          <RoutePicker parameter={slot.destination} warning={warning} />
        </View>
        {!isStacked && <RouteAmount slot={slot} />}
        <IconButton
          accessibilityLabel={`Delete ${routeName}`}
          icon="trash"
          color={colors.tints.destructive.text}
          onTap={deleteRoute}
        />
      </View>
      {isStacked && <RouteAmount slot={slot} />}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  endpoints: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  inlineEndpoints: { width: '37%' },
  fill: { flex: 1 },
});
