import { PaintStyle, Skia, StrokeCap, type SkPaint, type SkShader } from '@shopify/react-native-skia';

export function createFill(colorOrShader: string | SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof colorOrShader === 'string') paint.setColor(Skia.Color(colorOrShader));
  else paint.setShader(colorOrShader);
  return paint;
}

export function createStroke(colorOrShader: string | SkShader, width: number): SkPaint {
  const paint = createFill(colorOrShader);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export function toSkiaColors(colors: readonly string[]): Float32Array[] {
  return colors.map((color) => Skia.Color(color));
}
