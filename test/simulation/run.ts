import { parseArgs } from 'node:util';
import { z } from 'zod';

import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL_SEED_COUNT = 1000;

const optionsSchema = z.object({
  first: z.coerce.number().int().default(1),
  count: z.coerce.number().int().min(1).default(10_000),
});

async function runSeeds({ first, count }) {
  let failureCount = 0;
  for (let runCount = 1; runCount <= count; runCount += 1) {
    await runSimulation(first + runCount - 1).catch((error) => {
      failureCount += 1;
      console.error(count === 1 ? error : error.message);
    });
    if (runCount % PROGRESS_INTERVAL_SEED_COUNT === 0 || runCount === count) {
      console.log(`${runCount} of ${count} seeds run, ${failureCount} failed`);
    }
  }
  process.exitCode = failureCount > 0 ? 1 : 0;
}

const { values } = parseArgs({ options: { first: { type: 'string' }, count: { type: 'string' } } });
void runSeeds(optionsSchema.parse(values));
