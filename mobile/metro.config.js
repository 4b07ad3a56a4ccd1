const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { settingsKey } = require('./buildSettings');

const ICONS = '@react-native-vector-icons/material-design-icons';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: settingsKey(),
  // rules/ and the workspace's node_modules lie above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    // Paper imports the entry that would put a second copy of the icon font in the app.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, name === ICONS ? `${ICONS}/static` : name, platform),
  },
});
