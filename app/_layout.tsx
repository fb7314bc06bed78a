import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { InstrumentFrame } from '@/src/screens/frame/InstrumentFrame';
import { useRouterNavigation } from '@/src/screens/routerNavigation';
import { useColors } from '@/src/theme/colors';

/** Keeps the panel under an overlay that a link opened. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  const colors = useColors();
  return (
    <InstrumentFrame navigation={useRouterNavigation()}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: 'containedTransparentModal',
          animation: 'none',
        }}
      >
        <Stack.Screen
          name="index"
          options={{ presentation: 'card', contentStyle: { backgroundColor: colors.background } }}
        />
      </Stack>
    </InstrumentFrame>
  );
}
