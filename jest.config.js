const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide',
  'd3-',
  'p-limit',
  'yocto-queue',
];

/** @param {'ios' | 'android'} platform */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    // With the React Compiler, as on a phone.
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
