/** These tests run the Expo CLI in temporary copies of the project, and never touch `ios/`. */
module.exports = {
  testTimeout: 900_000,
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', isServer: true } },
    ],
  },
};
