import { PortalProvider } from '@gorhom/portal';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeasuredView } from '@/src/components/MeasuredView';
import { selectLayout, type Size } from '@/src/layout/layout';
import { LayoutContext } from '@/src/layout/LayoutContext';
import { useServices } from '@/src/services/ServicesContext';
import { useColors } from '@/src/theme/colors';

import { ToastHost } from './ToastHost';

/** Measures the root view and lays `children` out inside its safe area, under dialogs and toasts. */
export function LayoutRoot({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <MeasuredView
      testID="layout-root"
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      {(rootSize) => <ScaledSafeArea rootSize={rootSize}>{children}</ScaledSafeArea>}
    </MeasuredView>
  );
}

function ScaledSafeArea({ rootSize, children }: { rootSize: Size; children: ReactNode }) {
  const { mode } = useServices();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeWidth = rootSize.width - left - right;
  const safeHeight = rootSize.height - top - bottom;
  const layout = useMemo(
    () => selectLayout({ width: safeWidth, height: safeHeight }, mode),
    [safeWidth, safeHeight, mode],
  );
  const { width, height, scale } = layout;

  return (
    <LayoutContext value={layout}>
      <PortalProvider>
        <View style={[styles.safeArea, { top, left, width, height, transform: [{ scale }] }]}>
          {children}
        </View>
      </PortalProvider>
      <ToastHost />
    </LayoutContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  safeArea: { position: 'absolute', transformOrigin: 'top left' },
});
