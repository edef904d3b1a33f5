const { dirname } = require('node:path');

const ROOT = dirname(__dirname);

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = Object.values(preset.transform).find((transform) => transform[0] === 'babel-jest');
  return {
    ...preset,
    displayName: platform,
    rootDir: ROOT,
    roots: ['app/src', 'core/src', 'e2e', 'scripts'],
    testMatch: ['<rootDir>/app/src/**/*.test.{ts,tsx}', '<rootDir>/e2e/phone/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/e2e/phone/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/e2e/phone/nativeModules.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      // Jest cannot run `import()` itself.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: babel.caller, presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@formatjs))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '../e2e/support/testServer.cjs',
  // A worker's first test also compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
};
