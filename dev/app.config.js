const { cloneDeepWith } = require('es-toolkit');
const { expo } = require('../app.json');

// This root is one folder down, so the release's pictures are one folder up.
const release = cloneDeepWith(expo, (value) =>
  typeof value === 'string' && value.startsWith('./assets/') ? `.${value}` : undefined,
);

const releaseOnly = ['@sentry/react-native/expo', './withoutDevClient'];

module.exports = {
  ...release,
  slug: 'morrow-dev',
  scheme: 'morrow-dev',
  platforms: [...release.platforms, 'web'],
  ios: {
    ...release.ios,
    bundleIdentifier: `${release.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...release.ios.infoPlist,
      NSLocalNetworkUsageDescription: 'Calls reach the other device over the local network.',
    },
  },
  android: { ...release.android, package: `${release.android.package}.dev` },
  web: { output: 'single', favicon: '../assets/favicon.png' },
  plugins: [
    ...release.plugins.filter((plugin) => !releaseOnly.includes(plugin)),
    '@config-plugins/react-native-webrtc',
    './call/withCallService',
  ],
};
