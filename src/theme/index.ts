export { darkColors, lightColors, type Colors, type Tone, type ToneName } from './colors';
export {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radii,
  spacing,
  TOAST_CLEARANCE,
  TOAST_HEIGHT,
} from './metrics';
export { fontFamilies, textStyles, type TextVariant } from './typography';
export { sceneColors, sunsetColors, tideColors } from './tideColors';
