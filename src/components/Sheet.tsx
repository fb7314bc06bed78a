import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/src/layout/LayoutContext';
import { useColors } from '@/src/theme/colors';
import { DURATIONS_MS, RADII, SPACING } from '@/src/theme/metrics';
import { createRequiredContext } from '@/src/utils/createRequiredContext';

import { Backdrop } from './Backdrop';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

/** Larger than the distance at which iOS starts scrolling, so a text area in the sheet scrolls. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-16, 16];

interface SheetProps extends SheetHeaderProps {
  maxWidth: number;
  /** Turn off when `onDismiss` may keep the sheet mounted, since a swipe has already closed it. */
  canSwipeToDismiss?: boolean;
  /** The content offset of the focused text field, kept in view as the keyboard shrinks the sheet. */
  focusedFieldOffset?: number;
  /** Set while a dialog is above the sheet; VoiceOver supports one modal view at a time. */
  isCovered?: boolean;
  children: ReactNode;
}

// The library instantiates the handle itself, so the header's props reach it through a context.
const [SheetHeaderContext, useSheetHeaderProps] =
  createRequiredContext<SheetHeaderProps>('SheetHeaderContext');

function SheetHandle() {
  return <SheetHeader {...useSheetHeaderProps()} />;
}

/** A modal bottom sheet as tall as its content, shown while mounted. Render it inside a `Portal`. */
export function Sheet({
  maxWidth,
  canSwipeToDismiss = true,
  focusedFieldOffset,
  isCovered = false,
  children,
  ...headerProps
}: SheetProps) {
  const colors = useColors();
  const { width } = useLayout();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { title, onDismiss } = headerProps;

  // A keyboard that another field opened would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  function revealFocusedField() {
    if (focusedFieldOffset !== undefined) {
      scrollViewRef.current?.scrollTo({ y: focusedFieldOffset });
    }
  }
  useEffect(revealFocusedField, [focusedFieldOffset]);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal={!isCovered}
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Backdrop color={colors.backdrop} onDismiss={onDismiss} />
      <Animated.View
        exiting={SlideOutDown.duration(DURATIONS_MS.slide)}
        style={[styles.column, { maxWidth }]}
      >
        <SheetHeaderContext value={headerProps}>
          <BottomSheet
            // An open sheet can keep its old position when the window rotates. The height is not the
            // key, because a host that resizes for the keyboard would end text entry.
            key={width}
            // By default the sheet is one VoiceOver element, which hides its controls.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            activeOffsetY={DRAG_ACTIVATION_OFFSETS}
            enablePanDownToClose={canSwipeToDismiss}
            keyboardBlurBehavior="restore"
            topInset={insets.top + SPACING.gap}
            onClose={onDismiss}
            style={[styles.sheet, { backgroundColor: colors.card }]}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="always"
              onLayout={revealFocusedField}
            >
              <View
                style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.inset) }]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: RADII.dialog, borderTopRightRadius: RADII.dialog },
  content: { paddingHorizontal: SPACING.inset },
});
