import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import type { DrawText } from './createTextDrawer';

/** The poster's coordinate space: 9:16, the format of a story. */
export const POSTER_WIDTH = 360;
export const POSTER_HEIGHT = 640;
export const POSTER_MARGIN = 22;

export type PosterShaders = Record<'background' | 'glow' | 'ring', SkShader>;

export interface PosterAssets {
  drawText: DrawText;
  appIcon: SkImage;
  shaders: PosterShaders;
}

export interface PosterContext extends PosterAssets {
  canvas: SkCanvas;
  /** The number of days that the replay has reached. A fraction is a day in the course of appearing. */
  progress: number;
}
