const ignoredPaths = ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/dev/package.json'];

const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@kingstinct',
  '@shopify',
  'nativewind',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test-support/emptyModule.js',
    // Metro bundles this source. The CommonJS build makes worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ignoredPaths,
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test-support/setup.ts'],
    testMatch: ['**/*.test.tsx', '<rootDir>/services/**/*.test.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  };
}

// The workers inherit TZ, so date tests cross the same DST changes on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
