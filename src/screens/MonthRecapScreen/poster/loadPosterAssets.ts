import { loadData, Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { fontFamilies } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

import { createPosterShaders } from './createPosterShaders';
import { createTextDrawer } from './createTextDrawer';
import type { PosterAssets } from './PosterContext';

/** Skia does not see the fonts that expo-font registers, so it loads the same files itself. */
async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const family of [fontFamilies.bold, fontFamilies.extraBold]) {
    const typeface = await loadData(fontAssets[family], (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new Error(`The font file of ${family} could not be decoded`);
    provider.registerFont(typeface, family);
  }
  return provider;
}

async function loadAppIcon(): Promise<SkImage> {
  const icon = await loadData(require('../../../../assets/icon.png'), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!icon) throw new Error('assets/icon.png could not be decoded');
  return icon;
}

export async function loadPosterAssets(): Promise<PosterAssets> {
  const [fonts, appIcon] = await Promise.all([loadFonts(), loadAppIcon()]);
  return { drawText: createTextDrawer(fonts), appIcon, shaders: createPosterShaders() };
}
