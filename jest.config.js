// The journeys and several examples in docs/clinical-rules.md are set in New York.
process.env.TZ = 'America/New_York';

const SHIPPED_AS_ESM =
  'react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@gorhom|d3-|internmap|p-limit|p-timeout|yocto-queue|react-error-boundary';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/fakes/install.js'],
    // Its CommonJS build does not run under Jest; its source does.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_AS_ESM}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
