import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { fontFamilies } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

/** Skia does not see the fonts that expo-font registers, so it loads the same files itself. */
export async function loadPosterFonts(): Promise<SkTypefaceFontProvider> {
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
