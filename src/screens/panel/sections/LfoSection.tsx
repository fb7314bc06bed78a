import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { getOption } from '@/src/patch/parameter';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { listRoutes } from '@/src/patch/routes';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import { ParameterSegments } from '@/src/screens/controls/ParameterSegments';
import { TogglePill } from '@/src/screens/controls/TogglePill';
import { useIsToggleOn, usePatchStore } from '@/src/state/patchHooks';
import { SPACING } from '@/src/theme/metrics';
import { formatCount } from '@/src/utils/formatCount';

import { LfoGraph } from '../graphs/LfoGraph';
import { LfoShapeIcon } from '../graphs/LfoShapeIcon';
import { panelStyles } from '../panelStyles';
import { SectionCard, SectionHeader, type Arrangement } from './Section';

const LFO_SOURCES = ['lfo1', 'lfo2'] as const;

interface LfoSectionProps {
  lfoIndex: PairIndex;
  arrangement: Arrangement;
  /** The compact layout's switch between the two LFOs, shown in place of the title. */
  selector?: ReactNode;
}

export function LfoSection({ lfoIndex, arrangement, selector }: LfoSectionProps) {
  const { shape, sync, rateHz, division, retrigger } = PARAMETERS.lfo[lfoIndex];
  const rateParameter = useIsToggleOn(sync) ? division : rateHz;
  const routeCount = usePatchStore(
    ({ patch }) =>
      listRoutes(patch.values).filter(({ source }) => source === LFO_SOURCES[lfoIndex]).length,
  );

  return (
    <SectionCard>
      <SectionHeader leading={selector} title={selector ? undefined : shape.section}>
        <AppText variant="caption" isSecondary>
          {routeCount === 0 ? 'No routes' : formatCount(routeCount, 'route')}
        </AppText>
      </SectionHeader>
      <View style={arrangement === 'row' ? panelStyles.row : styles.column}>
        <View style={panelStyles.column}>
          <LfoGraph lfoIndex={lfoIndex} />
          <ParameterSegments
            parameter={shape}
            renderSegment={(index) => <LfoShapeIcon shape={getOption(shape, index)} />}
          />
        </View>
        <View style={panelStyles.line}>
          <ParameterKnob
            key={rateParameter.address}
            parameter={rateParameter}
            label={rateHz.label}
            tintName="modulation"
            scale={arrangement === 'column' ? 1.3 : 1}
          />
          <View style={styles.toggles}>
            <TogglePill parameter={sync} tintName="modulation" height={34} />
            <TogglePill parameter={retrigger} tintName="modulation" height={34} />
          </View>
        </View>
      </View>
    </SectionCard>
  );
}

// These gaps keep the 44-point touch targets of stacked controls from overlapping.
const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.margin },
  toggles: { flexGrow: 2, width: 88, gap: 10 },
});
