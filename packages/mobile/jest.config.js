module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  testTimeout: 30_000,
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  // These packages publish untranspiled modules.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@gorhom|@sentry|lucide-react-native|uuid))',
  ],
};
