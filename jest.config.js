const { availableParallelism } = require('node:os');

// Workers inherit the zone; setting it inside a test has no effect.
process.env.TZ = 'Africa/Cairo';

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'make-plural',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

function createTransformOptions(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const transformer = ['babel-jest', { caller, configFile: './apps/mobile/babel.config.js' }];
  return {
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')}).*\\.c?js$`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps/mobile,test/acceptance}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    ...createTransformOptions(platform),
    setupFilesAfterEnv: ['<rootDir>/test/support/mock-native-modules.ts'],
    // Node's sockets stall when nextTick is faked.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  // The first test on a cold cache also compiles React Native.
  testTimeout: 300_000,
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{apps/mobile,test/acceptance}/**/*.test.ts'],
      ...createTransformOptions('android'),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
