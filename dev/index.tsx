// The browser preview: the app's own screens and engine, with stand-ins for the device's services.
import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/src/theme/typography';

import { applyBrowserWorkarounds } from './browserWorkarounds';
import { StandInHost } from './host/StandInHost';
import { StandalonePreview } from './StandalonePreview';

// The device build embeds these files, so only the browser loads them at run time.
const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../assets/fonts/Inter-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};

const IS_HOST_REQUESTED = new URLSearchParams(location.search).has('host');

function Preview() {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded) return null;
  return IS_HOST_REQUESTED ? <StandInHost /> : <StandalonePreview />;
}

applyBrowserWorkarounds();
registerRootComponent(Preview);
