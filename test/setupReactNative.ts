import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library substitutes this mock, but the bottom sheet needs the real module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-glass-effect', () => ({
  isLiquidGlassAvailable: () => false,
  isGlassEffectAPIAvailable: () => false,
}));
