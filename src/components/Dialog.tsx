import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { Backdrop } from './Backdrop';
import { CenteredHeading } from './CenteredHeading';
import { GlassSurface, isGlassAvailable } from './GlassSurface';

interface DialogProps {
  title: string;
  message?: string;
  /** A tap outside then only closes the keyboard, so that typed text is not lost. */
  hasTextEntry?: boolean;
  onDismiss: () => void;
  /**
   * Rendered through a portal, which delivers prop changes one render late. Keep the state of a
   * controlled text field in a component inside the dialog.
   */
  children: ReactNode;
}

/** A modal card above the whole instrument. It is shown while mounted. */
export function Dialog({ title, message, hasTextEntry = false, onDismiss, children }: DialogProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Backdrop
          color={isGlassAvailable() ? colors.glassBackdrop : colors.backdrop}
          onDismiss={hasTextEntry ? Keyboard.dismiss : onDismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <GlassSurface isElevated style={styles.card}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.content}
            >
              <CenteredHeading title={title} message={message} titleRole="header" />
              {children}
            </ScrollView>
          </GlassSurface>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.inset,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    marginVertical: SPACING.gap,
    borderRadius: RADII.dialog,
  },
  content: { gap: 14, paddingHorizontal: SPACING.wide, paddingVertical: 18 },
});
