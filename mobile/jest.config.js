const { dirname, join } = require('node:path');

const ES_MODULE_PACKAGES = ['.*react-native', '@?expo', '@legendapp', 'standard-navigation'];

function onPlatform(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // Their Node builds, so that the app talks to a real server.
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^ws$': join(dirname(require.resolve('ws/package.json')), 'index.js'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  globalSetup: '<rootDir>/test/phone/startServer.js',
  globalTeardown: '<rootDir>/test/phone/stopServer.js',
  testTimeout: 180_000,
  maxWorkers: 2,
  // A failed test must not leave its socket retrying for ever.
  forceExit: true,
};
