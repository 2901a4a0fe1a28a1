const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// The workspace root holds the hoisted modules and the shared package.
const workspaceRoot = path.resolve(__dirname, '../..');

// Sentry adds the debug id that pairs a bundle with its source map.
module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), { watchFolders: [workspaceRoot] })
);
