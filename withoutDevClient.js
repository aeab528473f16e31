const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Prebuild applies expo-dev-client's plugin wherever the package can be found, and dev/ installs it.
 * Taking its one turn keeps its URL scheme and its local network prompt out of the release.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
