import type { PaletteColor } from '@/domain/palette';

/** `sceneColors.text` has a 4.5:1 contrast on each of these. */
export interface TideColors {
  sky: readonly [string, string];
  water: string;
}

/** The timer screens, which look the same in both schemes. */
export const tideColors: Record<PaletteColor, TideColors> = {
  blue: { sky: ['#143F68', '#0C2742'], water: '#1F66A8' },
  violet: { sky: ['#3B2A78', '#271B54'], water: '#6247B5' },
  teal: { sky: ['#08403E', '#052928'], water: '#0B726D' },
  coral: { sky: ['#662313', '#42160C'], water: '#B23A1E' },
  amber: { sky: ['#553408', '#362105'], water: '#945A00' },
  pink: { sky: ['#641B40', '#41112A'], water: '#A82B69' },
  green: { sky: ['#214312', '#142B0B'], water: '#38701B' },
  slate: { sky: ['#283347', '#171E2C'], water: '#4B5C78' },
};

/** Text and controls on a timer screen or on the sunset. */
export const sceneColors = { text: '#FFFFFF', control: 'rgba(255, 255, 255, 0.18)' } as const;

export const sunsetColors = {
  sky: ['#1B2A5B', '#4A3C8F', '#8F5490'],
  sun: '#FFD9A0',
  backWave: '#108A81',
  frontWave: '#096965',
} as const;
