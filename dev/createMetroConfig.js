const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of an Expo root inside `dev/`, which bundles the whole repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts.push('tflite');
  return config;
};
