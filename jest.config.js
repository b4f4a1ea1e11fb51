// These packages ship ES modules or Flow, which Jest cannot load untransformed.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'uuid',
  'modern-tar',
  'react-error-boundary',
];

const commonOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
};

const adapterTests = '<rootDir>/src/services/expo/**/*.test.ts?(x)';

function createPhoneProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/tests/support/mockLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/configureTests.ts'],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  // On two cores one process runs every suite, and its heap grows with each.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/expo/'],
    },
    createPhoneProject('ios', ['<rootDir>/**/*.test.tsx', adapterTests]),
    createPhoneProject('android', ['<rootDir>/tests/acceptance/**/*.test.tsx', adapterTests]),
  ],
};
