// The phone's time zone in every test.
process.env.TZ = 'UTC';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/backend/', '<rootDir>/dev/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file includes the transformation of every module that a screen imports.
  testTimeout: 120_000,
  // A worker retains the modules of each file that it has run.
  workerIdleMemoryLimit: '1500MB',
};
