const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'lucide-react-native',
];

const sharedConfig = {
  cacheDirectory: '<rootDir>/build/jest',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 240_000,
  globalSetup: '<rootDir>/test/buildEngineBeforeTests.ts',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'views',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpViewTests.ts'],
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    },
  ],
};
