import { runSimulation } from './runSimulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

test.each(SEEDS)('three devices converge and lose no saved edit under seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
