const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./build.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../domain', '../../node_modules'].map(name => path.resolve(__dirname, name)),
  // Babel compiles these settings into index.js, so a change must invalidate the cached output.
  cacheVersion: JSON.stringify(readBuildSettings().app),
});
