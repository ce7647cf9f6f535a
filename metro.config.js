const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {
  SETTING_NAMES,
  checkRelease,
  loadSettingsFile,
} = require('./scripts/buildSettings');
const {BIBLE_DIR} = require('./scripts/paths');

loadSettingsFile();

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The settings are compiled in, so other settings need another cache.
  cacheVersion: SETTING_NAMES.map((name) => process.env[name]).join(' '),
  transformer: {
    // The one hook that hears, before any work, what kind of bundle is wanted.
    getTransformOptions(entries, options, getDependencies) {
      if (!options.dev) checkRelease(process.env, BIBLE_DIR);
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        getDependencies,
      );
    },
  },
});
