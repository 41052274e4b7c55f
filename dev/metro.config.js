const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project's root.
config.watchFolders.push(
  ...['assets', 'modules', 'src'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
