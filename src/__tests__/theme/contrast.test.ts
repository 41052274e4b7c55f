import { PALETTE_COLORS } from '@/domain/palette';
import { darkColors, lightColors } from '@/theme/colors';
import { sceneColors, sunsetColors, tideColors } from '@/theme/tideColors';

const TONE_NAMES = ['accent', 'priority', 'danger', 'event', 'routine', ...PALETTE_COLORS];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(pairs) {
  return pairs.filter(([foreground, background]) => getContrast(foreground, background) < 4.5);
}

test('text is readable on the tide and on the sunset', () => {
  const tideBackgrounds = Object.values(tideColors).flatMap(({ sky, water }) => [...sky, water]);
  const pairs = [...tideBackgrounds, ...sunsetColors.sky].map((background) => [sceneColors.text, background]);
  expect(listLowContrastPairs(pairs)).toEqual([]);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_scheme, colors) => {
  const tones = TONE_NAMES.map((name) => colors[name]);

  test('keeps text readable on every background', () => {
    const backgrounds = [
      ...colors.gradient,
      colors.surface,
      colors.surfaceSunken,
      ...tones.map(({ tint }) => tint),
    ];
    const pairs = backgrounds.flatMap((background) => [
      [colors.text, background],
      [colors.textSecondary, background],
    ]);
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test('keeps each tone readable on its tint, the surfaces and the background', () => {
    const pairs = tones.flatMap(({ base, tint }) =>
      [tint, colors.surface, colors.surfaceRaised, colors.background].map((background) => [base, background]),
    );
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test('keeps text readable on each solid tone', () => {
    expect(listLowContrastPairs(tones.map(({ onBase, base }) => [onBase, base]))).toEqual([]);
  });
});
