import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createStandaloneServices } from '@/src/services/device/standaloneServices';
import { StandaloneRoot } from '@/src/StandaloneRoot';

// The splash screen hides itself at the first rendered frame; fonts and storage need no loading.
SplashScreen.setOptions({ fade: true, duration: 250 });

const services = createStandaloneServices();

registerRootComponent(() => <StandaloneRoot services={services} />);
