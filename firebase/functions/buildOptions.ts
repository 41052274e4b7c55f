import type { BuildOptions } from 'esbuild';
import path from 'node:path';

import packageJson from './package.json';

/** The bundle includes the code shared with the app, which is outside the deployed directory. */
export const functionsBuildOptions: BuildOptions = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, packageJson.main),
  external: Object.keys(packageJson.dependencies),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  // The emulator runs the bundle on the developer's Node.js, which can be older than the deployed one.
  target: 'node20',
};
