/** Screens under jest-expo's two phone presets. Everything else is tested with vitest. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.tsx'],
  roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/app', '<rootDir>/core'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/support/native-modules.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/clean-up.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@core/(.*)$': '<rootDir>/core/$1' },
  transform: {
    '\\.(m?js|[jt]sx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|@shopify|@noble|@scure|@solana|standard-navigation|partysocket))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
