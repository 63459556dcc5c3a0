const esbuild = '<rootDir>/test/support/jestTransform.js';

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
  resolver: '<rootDir>/test/support/jestResolver.js',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|tsx|js|mjs)$': esbuild },
  // Several libraries ship as ES modules only.
  transformIgnorePatterns: [],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: '<rootDir>/test/phone/support/resolver.js',
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  // Loading the preset's would make Babel transform its own plugins.
  snapshotResolver: undefined,
  transform: {
    // Only the app and React Native's libraries need Babel, which is far slower.
    '/node_modules/(?!@?react-native|@?expo|jest-expo|.*node_modules).*\\.m?js$': esbuild,
    '^(?!.*/node_modules/).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: ['css-interop/(node_modules|dist/css-to-rn)/'],
});

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 60_000 };
