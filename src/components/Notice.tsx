import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tintName: 'warning' | 'destructive';
  title: string;
  /** One paragraph each. */
  messages: readonly string[];
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** A warning or an error, shown in place. */
export function Notice({ tintName, title, messages, children }: NoticeProps) {
  const tint = useColors().tints[tintName];
  useAnnouncement(title);

  return (
    <View style={[styles.notice, { backgroundColor: tint.faint, borderColor: tint.fill }]}>
      <View accessible accessibilityRole="alert" style={styles.content}>
        <Icon name="exclamationmark.triangle" size={18} color={tint.solid} />
        <View style={styles.text}>
          <AppText variant="footnote" weight="semibold" color={tint.text} isScalable>
            {title}
          </AppText>
          {messages.map((message, index) => (
            <AppText key={index} variant="footnote" isScalable>
              {message}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADII.tool,
  },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
