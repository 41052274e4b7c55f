import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the output of `expo export --source-maps` in dist/, and prints its sizes.

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const EXPORT_DIRECTORY = 'dist';
const NON_PRODUCT_SOURCE = /^\/(dev|test|benchmarks|src\/__tests__)\//;
const UNUSED_GRAMMAR = /\/chrono-node\/.*\/locales\/(?!en\/)/;

function readJson<Value>(exportPath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, exportPath), 'utf8'));
}

function sumMegabytes(exportPaths: string[]): string {
  const sizes = [...new Set(exportPaths)].map(
    (exportPath) => statSync(path.join(EXPORT_DIRECTORY, exportPath)).size,
  );
  return (sizes.reduce((total, size) => total + size, 0) / 1_000_000).toFixed(2);
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const platform of ['android', 'ios']) {
  const files = fileMetadata[platform];
  if (!files) throw new Error(`${EXPORT_DIRECTORY} holds no ${platform} bundle`);

  const { sources } = readJson<{ sources: string[] }>(`${files.bundle}.map`);
  // Without this, a change in the format of the paths would make the next check pass on anything.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const nonProductSources = sources.filter(
    (source) => NON_PRODUCT_SOURCE.test(source) || UNUSED_GRAMMAR.test(source),
  );
  if (nonProductSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${nonProductSources.join(', ')}`);

  const assetSize = sumMegabytes(files.assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${sumMegabytes([files.bundle])} MB, fonts and images ${assetSize} MB`);
}
