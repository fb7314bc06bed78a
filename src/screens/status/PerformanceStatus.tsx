import { View } from 'react-native';

import { TapArea } from '@/src/components/TapArea';
import { getTouchTargetStyle } from '@/src/components/touchTarget';
import { useLayout } from '@/src/layout/LayoutContext';
import { formatNumber } from '@/src/patch/formatValue';
import { useServices } from '@/src/services/ServicesContext';
import { useHasMidiInput } from '@/src/state/standalone/standaloneHooks';
import { useOpenValueDialog, useTempoBpm } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';

import { STATUS_HEIGHT, StatusReadout } from './StatusReadout';

/** The state of MIDI input and the tempo in use. */
export function PerformanceStatus() {
  return useServices().mode === 'plugin' ? <HostStatus /> : <StandaloneStatus />;
}

function HostStatus() {
  const tempoBpm = useTempoBpm();
  return (
    <View accessible accessibilityLabel={`Host tempo: ${formatNumber('bpm', tempoBpm)}`}>
      <StatusReadout inputLabel="Host" hasInput tempoBpm={tempoBpm} isCompact />
    </View>
  );
}

function StandaloneStatus() {
  const { variant } = useLayout();
  const { accent } = useColors().tints;
  const tempoBpm = useTempoBpm();
  const hasInput = useHasMidiInput();
  const openDialog = useOpenValueDialog();
  const inputDescription = hasInput ? 'MIDI connected' : 'no MIDI input';

  return (
    <TapArea
      accessibilityLabel={`Tempo: ${formatNumber('bpm', tempoBpm)}, ${inputDescription}`}
      onTap={() => openDialog({ kind: 'tempo' })}
      style={getTouchTargetStyle(STATUS_HEIGHT)}
    >
      <StatusReadout
        inputLabel={hasInput ? 'MIDI' : 'No MIDI'}
        hasInput={hasInput}
        tempoBpm={tempoBpm}
        tempoColor={accent.text}
        isCompact={variant === 'compact'}
      />
    </TapArea>
  );
}
