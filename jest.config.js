const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@?expo',
  'nativewind',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  '@nodable',
  '@exodus',
  'd3-',
  'internmap',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const babelTransformer = ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
  transform: { '\\.mjs$': babelTransformer },
  transformIgnorePatterns,
  moduleNameMapper: {
    ...moduleNameMapper,
    // Metro resolves these to their source, where Babel turns gesture callbacks into worklets.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  },
});

// The phone's own zone must never affect a displayed time, so tests run far from UTC.
process.env.TZ = 'America/Bogota';

module.exports = {
  testTimeout: 30_000,
  // Each screen suite leaves a copy of React Native on the heap, which adds up in a single worker.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,services,dev}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': babelTransformer },
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      // It takes minutes, so it runs under one preset only.
      ...createPlatformProject('android'),
      displayName: 'soak',
      testMatch: ['<rootDir>/test/soak/**/*.test.tsx'],
    },
  ],
};
