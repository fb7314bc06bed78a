import { View } from 'react-native';

import { PARAMETERS } from '@/src/patch/parameterTable';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import { ParameterSegments } from '@/src/screens/controls/ParameterSegments';
import { useSelectedOption } from '@/src/state/patchHooks';

import type { MeterStore } from '../meters/meterStore';
import { VoiceCount, VoiceIndicators } from '../meters/VoiceActivity';
import { panelStyles } from '../panelStyles';
import { SectionCard, SectionHeader, type Arrangement } from './Section';

interface VoiceSectionProps {
  meterStore: MeterStore;
  arrangement: Arrangement;
}

export function VoiceSection({ meterStore, arrangement }: VoiceSectionProps) {
  const isPoly = useSelectedOption(PARAMETERS.voiceMode) === 'poly';
  return (
    <SectionCard>
      <SectionHeader title="Voice">
        <VoiceCount meterStore={meterStore} />
      </SectionHeader>
      {arrangement !== 'row' && <VoiceIndicators meterStore={meterStore} />}
      <ParameterSegments parameter={PARAMETERS.voiceMode} />
      <View style={panelStyles.knobs}>
        <ParameterKnob parameter={PARAMETERS.glideMs} tintName="accent" isDimmed={isPoly} />
        <ParameterKnob parameter={PARAMETERS.velocitySens} tintName="accent" />
      </View>
    </SectionCard>
  );
}
