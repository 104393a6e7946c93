const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../app/metro.config.cjs');

// Metro's server calls it, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

// A debug build asks Metro for "index", which this project root resolves to the dev entry.
module.exports = mergeConfig(appConfig, {
  projectRoot: __dirname,
  watchFolders: [appConfig.projectRoot, ...appConfig.watchFolders],
  // Metro cannot serve a lazy bundle from outside the project root, such as the ICD-11 list.
  server: { rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false') },
});
