import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { ValueStepper } from '@/src/components/ValueStepper';
import { formatNumber } from '@/src/patch/formatValue';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/patch/formulas';
import { useServices } from '@/src/services/ServicesContext';
import { useSetting } from '@/src/state/standalone/standaloneHooks';
import { useColors } from '@/src/theme/colors';

interface TempoStepperProps {
  isLarge?: boolean;
  /** Called by a tap on the value. */
  onRequestEntry: () => void;
}

/** The tempo between two buttons that step to the adjacent whole BPM. */
export function TempoStepper({ isLarge = false, onRequestEntry }: TempoStepperProps) {
  const { accent } = useColors().tints;
  const { system } = useServices();
  const [tempoBpm, setTempoBpm] = useSetting('tempoBpm');
  const tempoText = formatNumber('bpm', tempoBpm);

  function stepTempo(direction: 1 | -1) {
    setTempoBpm(direction > 0 ? Math.floor(tempoBpm) + 1 : Math.ceil(tempoBpm) - 1);
    system.playHaptic('light');
  }

  return (
    <ValueStepper
      decrementButton={{
        accessibilityLabel: 'Decrease tempo',
        icon: 'minus',
        isDisabled: tempoBpm <= MIN_TEMPO_BPM,
      }}
      incrementButton={{
        accessibilityLabel: 'Increase tempo',
        icon: 'plus',
        isDisabled: tempoBpm >= MAX_TEMPO_BPM,
      }}
      entryButton={{ accessibilityLabel: tempoText, onTap: onRequestEntry }}
      onStep={stepTempo}
      style={isLarge ? styles.large : styles.inline}
    >
      <AppText variant={isLarge ? 'largeTitle' : 'headline'} color={accent.text} isNumeric>
        {tempoText}
      </AppText>
    </ValueStepper>
  );
}

const styles = StyleSheet.create({
  large: { height: 56 },
  inline: { width: 184, marginVertical: 6 },
});
