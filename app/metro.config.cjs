const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function assertFullCodeList() {
  const listPath = path.join(__dirname, 'src/features/diagnoses/icd11.generated.json');
  if (JSON.parse(fs.readFileSync(listPath, 'utf8')).isPartial) {
    throw new Error(
      'A release needs the full ICD-11 list: set ICD11_RELEASE and run "npm run icd11"',
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.join(__dirname, '../contract'), path.join(__dirname, '../node_modules')],
  transformer: {
    // Metro calls this once for each bundle, including those that Gradle and Xcode request.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) assertFullCodeList();
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});
