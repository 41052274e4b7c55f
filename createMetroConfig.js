const { getDefaultConfig } = require('expo/metro-config');

/** The Metro options that the release and the dev project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Evaluates a module at the first use of one of its exports, so launch skips the code that Today does not run.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
