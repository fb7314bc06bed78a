import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ActionButton } from '@/src/components/ActionButton';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { ColorsContext, useSystemColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

const TITLE = 'The controls stopped working';

/** Rendered outside `InstrumentProviders`, so it provides its own colors and gesture root. */
export function InterfaceErrorScreen({ onReload }: { onReload: () => void }) {
  const colors = useSystemColors();
  useAnnouncement(TITLE);

  return (
    <ColorsContext value={colors}>
      <GestureHandlerRootView style={[styles.screen, { backgroundColor: colors.background }]}>
        <Icon name="exclamationmark.triangle" size={36} color={colors.tints.warning.solid} />
        <View style={styles.text}>
          <AppText variant="headline" accessibilityRole="header" isCentered isScalable>
            {TITLE}
          </AppText>
          <AppText variant="callout" isSecondary isCentered isScalable>
            Toliman keeps playing, and your sound and its edits are safe.
          </AppText>
        </View>
        <ActionButton label="Reload controls" emphasis="prominent" onTap={onReload} />
      </GestureHandlerRootView>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inset,
    padding: SPACING.wide,
  },
  text: { maxWidth: 300, gap: SPACING.tight },
});
