require('tsx/cjs');

const { createMetroConfig } = require('./createMetroConfig');
const { readReleaseSettings } = require('./src/services/readReleaseSettings');

const config = createMetroConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Fails a bundle that lacks the variables of .env.example. Metro calls this hook only when it bundles,
// whereas the EAS CLI loads this file and the app config without .env.
config.transformer.getTransformOptions = (...args) => {
  readReleaseSettings();
  return getTransformOptions(...args);
};

module.exports = config;
