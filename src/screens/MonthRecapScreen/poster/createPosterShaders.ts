import { Skia, TileMode, vec } from '@shopify/react-native-skia';

import { recapColors } from '@/theme/recapColors';

import { RING_RADIUS, RING_X, RING_Y } from './drawHeader';
import { toSkiaColors } from './paints';
import type { PosterShaders } from './PosterContext';

const GLOW_RADIUS = 240;

/** Created once: Skia reports 1 MB to the garbage collector for each shader, too much for every frame. */
export function createPosterShaders(): PosterShaders {
  return {
    background: Skia.Shader.MakeLinearGradient(
      vec(0, 0),
      vec(60, 540),
      toSkiaColors(recapColors.background),
      null,
      TileMode.Clamp,
    ),
    glow: Skia.Shader.MakeRadialGradient(
      vec(RING_X, RING_Y),
      GLOW_RADIUS,
      toSkiaColors(recapColors.glow),
      null,
      TileMode.Clamp,
    ),
    ring: Skia.Shader.MakeLinearGradient(
      vec(0, RING_Y - RING_RADIUS),
      vec(0, RING_Y + RING_RADIUS),
      toSkiaColors(recapColors.ring),
      null,
      TileMode.Clamp,
    ),
  };
}
