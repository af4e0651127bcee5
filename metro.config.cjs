const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { contentKey } = require('./dev/contentKey.js');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache would not notice a change to Babel's set-up.
  cacheVersion: contentKey(['babel.config.cjs'], {
    packages: /babel|hermes|worklets|codegen/,
  }),
  // React Native gives the absolute path, which keeps checkouts from sharing the cache.
  transformer: {
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
