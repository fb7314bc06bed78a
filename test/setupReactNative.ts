import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library substitutes this mock, but the bottom sheet needs the real module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-glass-effect', () => ({
  isLiquidGlassAvailable: () => false,
  isGlassEffectAPIAvailable: () => false,
}));

// The test renderer has no native view handles, which the bottom sheet reports on every mount.
const logWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== "Couldn't find the scrollable node handle id!") logWarning(...args);
};
