import { createHash } from 'node:crypto';

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  let block = Buffer.alloc(0);
  let blockCount = 0;

  function getFraction() {
    if (block.length === 0) block = createHash('sha512').update(`${seed}/${blockCount++}`).digest();
    const fraction = block.readUInt32BE() / 2 ** 32;
    block = block.subarray(4);
    return fraction;
  }

  /** From `min` to `max`, both included. */
  const getInteger = (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[getInteger(0, items.length - 1)],
  };
}
