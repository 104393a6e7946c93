const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../app/metro.config.cjs');

// A debug build asks Metro for "index", which this project root resolves to the dev entry.
module.exports = mergeConfig(appConfig, {
  projectRoot: __dirname,
  watchFolders: [appConfig.projectRoot, ...appConfig.watchFolders],
});
