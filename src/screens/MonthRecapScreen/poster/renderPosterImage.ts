import { Skia } from '@shopify/react-native-skia';

import type { MonthRecap } from '@/domain/habits/MonthRecap';

import { drawPoster } from './drawPoster';
import type { PosterAssets } from './PosterContext';

export const IMAGE_WIDTH_PX = 1080;
export const IMAGE_HEIGHT_PX = 1920;

/** Returns the finished poster as a PNG data URI. */
export function renderPosterImage(recap: MonthRecap, assets: PosterAssets): string {
  const surface = Skia.Surface.Make(IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX);
  if (!surface) throw new Error(`Skia could not allocate a ${IMAGE_WIDTH_PX}x${IMAGE_HEIGHT_PX} surface`);
  drawPoster(
    { ...assets, canvas: surface.getCanvas(), progress: recap.elapsedDayCount },
    recap,
    IMAGE_WIDTH_PX,
  );
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}
