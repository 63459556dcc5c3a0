module.exports = {
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
  resolver: '<rootDir>/test/support/jestResolver.js',
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.(ts|tsx|js|mjs)$': '<rootDir>/test/support/jestTransform.js' },
  // Several libraries ship as ES modules only.
  transformIgnorePatterns: [],
};
