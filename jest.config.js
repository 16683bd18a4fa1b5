/** Packages that React Native's Babel preset transforms. */
const BABEL_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

/** Packages that only need their ES module syntax converted, which SWC does faster. */
const SWC_PACKAGES = ['@reduxjs', 'fast-check', 'immer', 'pure-rand', 'react-redux', 'three/'];

const SWC_TRANSFORMER = ['@swc/jest', { jsc: { target: 'esnext' } }];
const NATIVE_TEST_PATTERN = '\\.native\\.test\\.js$';

const commonOptions = {
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

export default {
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testPathIgnorePatterns: [NATIVE_TEST_PATTERN],
      transform: { '\\.m?js$': SWC_TRANSFORMER },
    },
    {
      ...commonOptions,
      displayName: 'native',
      testMatch: ['**/*.native.test.js'],
      preset: 'jest-expo/ios',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest.setup.js'],
      setupFilesAfterEnv: ['./src/testing/setupTests.js'],
      transform: {
        '\\.glb$': 'jest-expo/src/preset/assetFileTransformer.js',
        [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.m?js$`]: SWC_TRANSFORMER,
      },
    },
  ],
  // On a cold cache, the first test that requires a library also transforms it.
  testTimeout: 300_000,
};
