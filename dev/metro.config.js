const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);

// The app's source is outside this project's root.
config.watchFolders.push(
  ...['assets', 'modules', 'src'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
