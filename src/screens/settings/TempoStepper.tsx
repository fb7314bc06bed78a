import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Pill } from '@/src/components/Pill';
import { TapArea } from '@/src/components/TapArea';
import { formatNumber } from '@/src/patch/formatValue';
import { useServices } from '@/src/services/ServicesContext';
import { useSetting } from '@/src/state/standalone/standaloneHooks';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/storage/settingsRepository';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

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

  function getStepButtonProps(targetBpm: number) {
    return {
      isIconOnly: true,
      height: isLarge ? MIN_TOUCH_SIZE : undefined,
      isDisabled: targetBpm < MIN_TEMPO_BPM || targetBpm > MAX_TEMPO_BPM,
      onTap() {
        setTempoBpm(targetBpm);
        system.playHaptic('light');
      },
    };
  }

  return (
    <View style={styles.stepper}>
      <Pill label="Decrease tempo" icon="minus" {...getStepButtonProps(Math.ceil(tempoBpm) - 1)} />
      <TapArea
        accessibilityLabel={formatNumber('bpm', tempoBpm)}
        accessibilityHint="Lets you type a tempo"
        onTap={onRequestEntry}
        style={styles.value}
      >
        <AppText variant={isLarge ? 'largeTitle' : 'body'} color={accent.text} isNumeric>
          {formatNumber('bpm', tempoBpm)}
        </AppText>
      </TapArea>
      <Pill label="Increase tempo" icon="plus" {...getStepButtonProps(Math.floor(tempoBpm) + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  value: {
    flexGrow: 1,
    minWidth: 88,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
