import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { InstrumentFrame } from '@/src/screens/frame/InstrumentFrame';
import { useRouterNavigation } from '@/src/screens/routerNavigation';

/** Keeps the panel under an overlay that a link opened. */
export const unstable_settings = { anchor: 'index' };

/** The frame draws the background. */
const NAVIGATOR_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

const OVERLAY_OPTIONS = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'none',
} as const;

export default function RootLayout() {
  return (
    <InstrumentFrame navigation={useRouterNavigation()}>
      <StatusBar style="auto" />
      <ThemeProvider value={NAVIGATOR_THEME}>
        <Stack screenOptions={OVERLAY_OPTIONS}>
          <Stack.Screen name="index" options={{ presentation: 'card' }} />
        </Stack>
      </ThemeProvider>
    </InstrumentFrame>
  );
}
