import {
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { isRightToLeft } from '@/domain/text/isRightToLeft';
import { fontFamilies } from '@/theme';

interface PosterTextStyle {
  width: number;
  size: number;
  color: string;
  weight?: 'bold' | 'extraBold';
  /** 'Start', the default, is the right edge for right-to-left text. */
  align?: 'Start' | 'Center' | 'Right';
  letterSpacing?: number;
}

/** Draws one line that starts at `x`, is centred on `centerY` and ends in an ellipsis beyond `width`. */
export type DrawText = (
  canvas: SkCanvas,
  text: string,
  x: number,
  centerY: number,
  style: PosterTextStyle,
) => void;

/** Paragraphs fall back to the system's fonts for emoji and other scripts. They are cached across frames. */
export function createTextDrawer(fonts: SkTypefaceFontProvider): DrawText {
  const paragraphs = new Map<string, SkParagraph>();

  function createParagraph(text: string, style: PosterTextStyle): SkParagraph {
    const { width, size, color, weight = 'bold', align = 'Start', letterSpacing = 0 } = style;
    const textDirection = isRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR;
    const paragraph = Skia.ParagraphBuilder.Make(
      { maxLines: 1, ellipsis: '…', textAlign: TextAlign[align], textDirection },
      fonts,
    )
      .pushStyle({
        fontFamilies: [fontFamilies[weight]],
        fontSize: size,
        color: Skia.Color(color),
        letterSpacing,
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }

  return (canvas, text, x, centerY, style) => {
    const key = JSON.stringify([text, style]);
    const paragraph = paragraphs.get(key) ?? createParagraph(text, style);
    paragraphs.set(key, paragraph);
    paragraph.paint(canvas, x, centerY - paragraph.getHeight() / 2);
  };
}
