import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Pill } from '@/src/components/Pill';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';

interface MidiLearnStatusProps {
  state: 'listening' | 'assigned';
  title: string;
  message: string;
  action: { label: string; accessibilityLabel: string; onTap: () => void };
}

export function MidiLearnStatus({ state, title, message, action }: MidiLearnStatusProps) {
  const { accent, success } = useColors().tints;
  const tint = state === 'listening' ? accent : success;

  return (
    <View style={[styles.status, { backgroundColor: tint.faint, borderColor: tint.fill }]}>
      {state === 'listening' ? (
        <ActivityIndicator aria-hidden color={tint.solid} />
      ) : (
        <Icon name="checkmark.circle" size={20} color={tint.solid} />
      )}
      <View accessible style={styles.text}>
        <AppText variant="control" weight="semibold" isScalable>
          {title}
        </AppText>
        <AppText variant="caption" isNumeric isScalable>
          {message}
        </AppText>
      </View>
      <Pill {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.margin,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADII.tool,
  },
  text: { flex: 1, paddingVertical: SPACING.tight },
});
