import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/src/patch/formatValue';
import {
  getSyncedDelayTimeMs,
  getSyncPeriodSeconds,
  MAX_DELAY_TIME_MS,
} from '@/src/patch/formulas';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { getOtherIndex, type PairIndex } from '@/src/patch/patch';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import { PowerSwitch } from '@/src/screens/controls/PowerSwitch';
import { TogglePill } from '@/src/screens/controls/TogglePill';
import { useIsToggleOn, useSelectedOption } from '@/src/state/patchHooks';
import { useTempoBpm } from '@/src/state/storeHooks';
import type { TintName } from '@/src/theme/colors';

import { EchoGraph } from '../graphs/EchoGraph';
import { panelStyles } from '../panelStyles';
import { SectionCard, SectionHeader, type Arrangement } from './Section';
import { TotalFeedback } from './TotalFeedback';

interface DelaySectionProps {
  delayIndex: PairIndex;
  arrangement: Arrangement;
  /** The compact layout's switch between the two delays, shown in place of the title. */
  selector?: ReactNode;
}

export function DelaySection({ delayIndex, arrangement, selector }: DelaySectionProps) {
  const { enabled, sync, feedback, crossFeedback, hpHz, lpHz, mix } = PARAMETERS.delay[delayIndex];
  const isOtherDelayEnabled = useIsToggleOn(PARAMETERS.delay[getOtherIndex(delayIndex)].enabled);
  const tintName: TintName = useIsToggleOn(enabled) ? 'delay' : 'inactive';
  const knobProps = { tintName, scale: arrangement === 'column' ? 1.2 : 1 };

  const echoKnobs = (
    <>
      <TimeKnob delayIndex={delayIndex} {...knobProps} />
      <ParameterKnob parameter={feedback} {...knobProps} />
      <ParameterKnob parameter={crossFeedback} isDimmed={!isOtherDelayEnabled} {...knobProps} />
    </>
  );
  const toneKnobs = [hpHz, lpHz, mix].map((parameter) => (
    <ParameterKnob key={parameter.address} parameter={parameter} {...knobProps} />
  ));

  return (
    <SectionCard>
      <SectionHeader
        leading={
          <>
            <PowerSwitch parameter={enabled} tintName={tintName} />
            {selector}
          </>
        }
        title={selector ? undefined : enabled.section}
      >
        <TogglePill parameter={sync} tintName="delay" />
      </SectionHeader>
      {arrangement === 'column' && <EchoGraph delayIndex={delayIndex} tintName={tintName} />}
      {arrangement === 'row' ? (
        <View style={panelStyles.knobs}>
          {echoKnobs}
          {toneKnobs}
        </View>
      ) : (
        <>
          <View style={panelStyles.knobs}>{echoKnobs}</View>
          <View style={panelStyles.knobs}>{toneKnobs}</View>
        </>
      )}
      <TotalFeedback delayIndex={delayIndex} tintName={tintName} />
    </SectionCard>
  );
}

interface TimeKnobProps {
  delayIndex: PairIndex;
  tintName: TintName;
  scale: number;
}

function TimeKnob({ delayIndex, ...knobProps }: TimeKnobProps) {
  const parameters = PARAMETERS.delay[delayIndex];
  const isSynced = useIsToggleOn(parameters.sync);
  const tempoBpm = useTempoBpm();
  const division = useSelectedOption(parameters.division);
  const parameter = isSynced ? parameters.division : parameters.timeMs;

  // A division that exceeds the delay line is halved, and the label then shows the time that plays.
  const isHalved = isSynced && getSyncPeriodSeconds(tempoBpm, division) * 1000 > MAX_DELAY_TIME_MS;
  const label = isHalved
    ? `→ ${formatNumber('milliseconds', getSyncedDelayTimeMs(tempoBpm, division))}`
    : parameters.timeMs.label;
  return (
    <ParameterKnob key={parameter.address} parameter={parameter} label={label} {...knobProps} />
  );
}
