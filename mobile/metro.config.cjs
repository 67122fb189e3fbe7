const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // node_modules and contract/ are in the workspace root.
  watchFolders: [path.resolve(__dirname, '..')],
});
