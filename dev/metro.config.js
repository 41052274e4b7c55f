const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project's root.
config.watchFolders.push(...['src', 'modules'].map((directory) => path.join(__dirname, '..', directory)));

module.exports = config;
