import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { MAX_TOTAL_FEEDBACK } from '@/src/patch/formulas';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { useColors, type TintName } from '@/src/theme/colors';

import { panelStyles } from '../panelStyles';
import { useTotalFeedback } from '../useTotalFeedback';

interface TotalFeedbackProps {
  delayIndex: PairIndex;
  tintName: TintName;
}

export function TotalFeedback({ delayIndex, tintName }: TotalFeedbackProps) {
  const colors = useColors();
  const totalFeedback = useTotalFeedback(delayIndex);
  const valueText = totalFeedback.toFixed(2);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={`${PARAMETERS.delay[delayIndex].feedback.section} Total feedback`}
      aria-valuetext={valueText}
      style={panelStyles.line}
    >
      <AppText variant="label" isSecondary>
        Total feedback
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View
          style={{
            width: `${(100 * totalFeedback) / MAX_TOTAL_FEEDBACK}%`,
            backgroundColor: colors.tints[tintName].solid,
          }}
        />
      </View>
      <AppText variant="value" isNumeric>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
});
