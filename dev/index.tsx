// The browser preview: the app's own screens and engine, with stand-ins for the device's services.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/src/theme/typography';

import { applyBrowserWorkarounds } from './browserWorkarounds';
import { StandalonePreview } from './StandalonePreview';

// The device build embeds these files, so only the browser loads them at run time.
const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../assets/fonts/Inter-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};

function Preview() {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  return areFontsLoaded ? <StandalonePreview /> : null;
}

applyBrowserWorkarounds();
registerRootComponent(Preview);
