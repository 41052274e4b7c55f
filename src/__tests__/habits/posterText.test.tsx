import { Skia } from '@shopify/react-native-skia';

import { readPosterAssets } from './readPosterAssets';

const WIDTH = 200;
const HEIGHT = 20;
const BYTES_PER_PIXEL = 4;

/** The x coordinate of the first pixel that `text` paints. */
function findPaintedX(text) {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  const style = { width: WIDTH, size: 12, color: 'white' };
  readPosterAssets().drawText(surface.getCanvas(), text, 0, HEIGHT / 2, style);
  const byteIndex = surface.makeImageSnapshot().readPixels().findIndex(Boolean);
  expect(byteIndex).not.toBe(-1);
  return Math.floor(byteIndex / BYTES_PER_PIXEL) % WIDTH;
}

test('a left-to-right name starts at the left edge', () => {
  expect(findPaintedX('Run 5')).toBeLessThan(WIDTH / 2);
});

test('a right-to-left name starts at the right edge', () => {
  expect(findPaintedX('ריצה 5')).toBeGreaterThan(WIDTH / 2);
});
