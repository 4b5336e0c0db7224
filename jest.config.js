const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'd3-.*',
  'internmap',
].map((pattern) => pattern.replaceAll('.*', '[^/]*'));

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** jest-expo replaces `fetch` with a stub, so code without React Native runs in plain Node. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    testPathIgnorePatterns: ['\\.platform\\.test\\.'],
    moduleNameMapper: SOURCE_ALIAS,
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      // Metro also resolves to this source, whose callbacks Babel turns into worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-phone.js'],
    transformIgnorePatterns,
  };
}

const PLATFORM_TESTS = '<rootDir>/tests/**/*.platform.test.{ts,tsx}';
const ANDROID_TESTS = '**/*.android.test.tsx';

module.exports = {
  testTimeout: 180_000,
  projects: [
    createNodeProject('node', ['<rootDir>/tests/{domain,data,features,scripts}/**/*.test.ts']),
    createPhoneProject('ios', [
      '<rootDir>/tests/{features,acceptance}/**/*.test.tsx',
      PLATFORM_TESTS,
      `!${ANDROID_TESTS}`,
    ]),
    createPhoneProject('android', [PLATFORM_TESTS, ANDROID_TESTS]),
    {
      ...createNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts']),
      globalSetup: '<rootDir>/tests/support/start-preview.ts',
      globalTeardown: '<rootDir>/tests/support/stop-preview.ts',
    },
  ],
};
