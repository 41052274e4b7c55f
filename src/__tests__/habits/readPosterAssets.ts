import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

import { createPosterShaders } from '@/screens/MonthRecapScreen/poster/createPosterShaders';
import { createTextDrawer } from '@/screens/MonthRecapScreen/poster/createTextDrawer';

const FONT_PATHS = {
  Nunito_700Bold: 'node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  Nunito_800ExtraBold: 'node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
};

// CanvasKit rejects an Array from Jest's realm as a gradient's colours, but accepts one flat Float32Array.
for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
  const makeGradient = global.CanvasKit.Shader[name];
  global.CanvasKit.Shader[name] = (origin, extent, colors, ...options) =>
    makeGradient(origin, extent, Float32Array.from(colors.flatMap((color) => [...color])), ...options);
}

const readData = (path) => Skia.Data.fromBytes(new Uint8Array(readFileSync(path)));

/** Jest replaces asset modules with numbers, so the poster's files are read from disk. */
export function readPosterAssets() {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const [family, path] of Object.entries(FONT_PATHS)) {
    fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(readData(path)), family);
  }
  return {
    drawText: createTextDrawer(fonts),
    appIcon: Skia.Image.MakeImageFromEncoded(readData('assets/icon.png')),
    shaders: createPosterShaders(),
  };
}
