require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { readReleaseSettings } = require('./src/services/readReleaseSettings');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Fails a bundle that lacks the variables of .env.example. Metro calls this hook only when it bundles,
// whereas the EAS CLI loads this file and the app config without .env.
config.transformer.getTransformOptions = (...args) => {
  readReleaseSettings();
  return getTransformOptions(...args);
};

module.exports = config;
