require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { readFirebaseSettings } = require('./src/services/firebase/readFirebaseSettings');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Fails a bundle that lacks the Firebase variables. Metro calls this hook only when it bundles,
// whereas the EAS CLI loads this file and the app config without .env.
config.transformer.getTransformOptions = (...args) => {
  readFirebaseSettings();
  return getTransformOptions(...args);
};

module.exports = config;
