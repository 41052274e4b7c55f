import { buildSync } from 'esbuild';

import { functionsBuildOptions } from './buildOptions';

buildSync(functionsBuildOptions);
