import type { PaletteColor } from '@/domain/palette';

/** `priority` is the amber of a star. `danger` is the red of the now line, errors and destructive actions. */
export type ToneName = 'accent' | 'priority' | 'danger' | 'event' | 'routine' | PaletteColor;

/** `base` has a 4.5:1 contrast on `tint`, on the surface and on the background; `onBase` has it on `base`. */
export interface Tone {
  base: string;
  tint: string;
  onBase: string;
}

export interface Colors extends Record<ToneName, Tone> {
  gradient: readonly [string, string, string];
  background: string;
  surface: string;
  surfaceBorder: string;
  /** Controls that sit directly on the gradient. */
  surfaceTranslucent: string;
  /** A control that stands out from the gradient or from a well. */
  surfaceRaised: string;
  /** Inputs and wells inside a surface. */
  surfaceSunken: string;
  text: string;
  textSecondary: string;
  divider: string;
  /** The unfilled part of a progress bar, ring or switch. */
  track: string;
  progress: string;
  /** A chart's bars other than the peak, which takes the accent. */
  chartBar: string;
  /** The yellow of the drawings. Never for text. */
  sun: string;
  scrim: string;
  shadow: string;
  inverse: { surface: string; text: string; accent: string };
  /** For feature cards, which look the same in both schemes. */
  highlight: { gradient: readonly [string, string]; text: string };
}

const highlight = { gradient: ['#096965', '#1F66A8'], text: '#FFFFFF' } as const;

const lightPalette: Record<PaletteColor, Tone> = {
  blue: { base: '#1F66A8', tint: '#DDECFA', onBase: '#FFFFFF' },
  violet: { base: '#6247B5', tint: '#E9E3FA', onBase: '#FFFFFF' },
  teal: { base: '#096965', tint: '#D5F0ED', onBase: '#FFFFFF' },
  coral: { base: '#B23A1E', tint: '#FDE6DC', onBase: '#FFFFFF' },
  amber: { base: '#945A00', tint: '#FCEDCB', onBase: '#FFFFFF' },
  pink: { base: '#B02D6E', tint: '#FBE1ED', onBase: '#FFFFFF' },
  green: { base: '#38701B', tint: '#E1F2D3', onBase: '#FFFFFF' },
  slate: { base: '#4B5C78', tint: '#E3E8F1', onBase: '#FFFFFF' },
};

const darkPalette: Record<PaletteColor, Tone> = {
  blue: { base: '#8CC2F5', tint: '#1B3247', onBase: '#06201E' },
  violet: { base: '#BBA8F7', tint: '#2F2949', onBase: '#06201E' },
  teal: { base: '#5FD4CB', tint: '#17403E', onBase: '#06201E' },
  coral: { base: '#FF9C7E', tint: '#45281F', onBase: '#06201E' },
  amber: { base: '#F7C965', tint: '#42361A', onBase: '#06201E' },
  pink: { base: '#F79CC6', tint: '#472637', onBase: '#06201E' },
  green: { base: '#A5DB7E', tint: '#2A3F21', onBase: '#06201E' },
  slate: { base: '#BCC9DE', tint: '#2D3949', onBase: '#06201E' },
};

export const lightColors: Colors = {
  gradient: ['#A9E8E4', '#D3E8E8', '#EEF1F2'],
  background: '#EEF1F2',
  surface: '#FFFFFF',
  surfaceBorder: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.68)',
  surfaceRaised: '#FFFFFF',
  surfaceSunken: '#F1F5F5',
  text: '#14201F',
  textSecondary: '#4A5B5B',
  divider: 'rgba(20, 32, 31, 0.09)',
  track: 'rgba(20, 32, 31, 0.11)',
  progress: '#14A398',
  chartBar: '#14A398',
  sun: '#F6B94B',
  scrim: 'rgba(8, 24, 24, 0.45)',
  shadow: 'rgba(20, 32, 31, 0.14)',
  ...lightPalette,
  accent: lightPalette.teal,
  priority: lightPalette.amber,
  danger: lightPalette.coral,
  event: lightPalette.blue,
  routine: lightPalette.violet,
  inverse: { surface: '#14201F', text: '#EDF3F3', accent: '#5FD4CB' },
  highlight,
};

export const darkColors: Colors = {
  gradient: ['#15383A', '#122728', '#0E1819'],
  background: '#0E1819',
  surface: '#1A2A2B',
  surfaceBorder: 'rgba(237, 243, 243, 0.1)',
  surfaceTranslucent: 'rgba(237, 243, 243, 0.09)',
  surfaceRaised: '#2C4445',
  surfaceSunken: '#122021',
  text: '#EDF3F3',
  textSecondary: '#A9BDBD',
  divider: 'rgba(237, 243, 243, 0.1)',
  track: 'rgba(237, 243, 243, 0.14)',
  progress: '#5FD4CB',
  chartBar: '#43908B',
  sun: '#F7C965',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  ...darkPalette,
  accent: darkPalette.teal,
  priority: darkPalette.amber,
  danger: darkPalette.coral,
  event: darkPalette.blue,
  routine: darkPalette.violet,
  inverse: { surface: '#EDF3F3', text: '#14201F', accent: '#096965' },
  highlight,
};
