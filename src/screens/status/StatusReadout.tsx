import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatNumber } from '@/src/patch/formatValue';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

import { MidiIndicator } from './MidiIndicator';

export const STATUS_HEIGHT = 30;

interface StatusReadoutProps {
  inputLabel: string;
  hasInput: boolean;
  tempoBpm: number;
  tempoColor?: string;
  /** Two narrow lines, with the tempo in whole BPM. */
  isCompact: boolean;
}

export function StatusReadout({
  inputLabel,
  hasInput,
  tempoBpm,
  tempoColor,
  isCompact,
}: StatusReadoutProps) {
  const textProps = { variant: isCompact ? 'label' : 'caption', isSecondary: true } as const;

  return (
    <View style={[styles.readout, isCompact ? styles.twoLines : styles.line]}>
      <View style={styles.line}>
        <MidiIndicator hasInput={hasInput} />
        <AppText {...textProps}>{inputLabel}</AppText>
      </View>
      {!isCompact && <AppText {...textProps}>·</AppText>}
      <AppText {...textProps} weight="medium" color={tempoColor} isNumeric>
        {formatNumber('bpm', isCompact ? Math.round(tempoBpm) : tempoBpm)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { height: STATUS_HEIGHT, minWidth: MIN_TOUCH_SIZE },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  twoLines: { alignItems: 'flex-end', justifyContent: 'center' },
});
