module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro's inline requires leave default imports eager, which is how zod re-exports its 60 locales.
      // A function, because Metro also loads this config without a `filename`.
      test: (filename = '') => /node_modules[\\/]zod[\\/]/.test(filename),
      // `lazyImports` applies only when Babel, and not Metro, converts the imports.
      presets: [['babel-preset-expo', { lazyImports: () => true, disableImportExportTransform: false }]],
    },
  ],
};
