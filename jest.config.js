const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'firebase',
  '@firebase',
];

/** Jest's resolver picks the wrong one of chrono-node's `exports` patterns. Node and Metro pick the right one. */
const chronoMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };
const moduleNameMapper = {
  ...chronoMapper,
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** The files that Metro passes through React Compiler. */
const APP_SOURCE_PATTERN = '^(?!.*/(node_modules|__tests__)/).*/src/.*\\.tsx?$';

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
};

/** Runs the files of `testMatch` under the preset of `platform`, except those named for `otherPlatform`. */
function createPhoneProject({ platform, otherPlatform, testMatch }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: chronoMapper,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`, '<rootDir>/test/e2e/'],
    testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpPhone.js'],
    transform: {
      [APP_SOURCE_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/(src|test|firebase|modules|plugins|dev)/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(backend|e2e)/'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      setupFiles: ['<rootDir>/test/backend/support/setUpFetch.js'],
      testMatch: ['<rootDir>/test/backend/**/*.test.ts'],
    },
    createPhoneProject({
      platform: 'android',
      otherPlatform: 'ios',
      testMatch: ['<rootDir>/(src|test)/**/*.test.tsx'],
    }),
    createPhoneProject({
      platform: 'ios',
      otherPlatform: 'android',
      testMatch: [
        '<rootDir>/test/(acceptance|entry)/*.test.tsx',
        '<rootDir>/src/**/*.(ios|crossPlatform).test.tsx',
      ],
    }),
  ],
};
