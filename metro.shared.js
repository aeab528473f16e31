const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** The one Metro set-up, for the release root and for the development root alike. */
module.exports = function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the ids by which Sentry finds a bundle's source map.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
