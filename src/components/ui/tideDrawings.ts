import type { ToneName } from '@/theme';

/** `soft` is the translucent base colour, and `cutout` is the sky's colour. */
export type Paint = 'base' | 'soft' | 'cutout' | 'sun';

/** An SVG path, filled unless it has a `strokeWidth`. */
type Shape = readonly [paint: Paint, path: string, strokeWidth?: number];

export interface Drawing {
  tone: ToneName;
  /** In paint order, on a 200 × 132 canvas. The front wave covers everything below y = 104. */
  shapes: readonly Shape[];
}

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

function getSparklePath(x: number, y: number, radius: number): string {
  const control = `Q${x} ${y}`;
  return `M${x} ${y - radius}${control} ${x + radius} ${y}${control} ${x} ${y + radius}${control} ${x - radius} ${y}${control} ${x} ${y - radius}z`;
}

function getBirdPath(x: number, y: number): string {
  return `M${x} ${y}q5-5 9 1q4-6 9-1`;
}

function getCloudPath(x: number, y: number): string {
  return `M${x} ${y}a6 6 0 0 1 1-12a9 9 0 0 1 17-2a7 7 0 0 1 3 14z`;
}

const ISLAND_PATH = 'M52 112q16-26 48-26t48 26z';

export const TIDE_DRAWINGS = {
  sunrise: {
    tone: 'accent',
    shapes: [
      ['sun', getCirclePath(100, 86, 30)],
      ['sun', 'M100 44V32M72 54l-8-9M128 54l8-9M58 76l-11-3M142 76l11-3', 4],
      ['base', getBirdPath(40, 34) + getBirdPath(146, 28), 2],
    ],
  },
  moon: {
    tone: 'violet',
    shapes: [
      ['sun', 'M104 24a29 29 0 1 0 24 42a24 24 0 0 1-24-42z'],
      ['base', getSparklePath(136, 36, 8) + getSparklePath(50, 44, 6) + getSparklePath(158, 62, 4)],
    ],
  },
  kite: {
    tone: 'accent',
    shapes: [
      ['soft', getCloudPath(36, 48) + getCloudPath(148, 70)],
      ['base', 'M96 70q-2 16-16 16t-20 22', 2],
      ['base', 'M124 14l6 34-34 22-4-40z'],
      ['sun', 'M124 14l6 34-18-9zM92 30l20 9-16 31z'],
      ['base', 'M84 78l10 11 1-9-11 7zM64 84l8 12 3-9-11 6z'],
    ],
  },
  bottle: {
    tone: 'accent',
    shapes: [
      ['sun', 'M129 38l9-9 9 9-9 9z'],
      ['base', 'M56 92l40-40q9-8 20-5l10-10 13 13-10 10q3 11-5 20l-40 40z'],
      ['cutout', 'M74 90l28-28 12 12-28 28z'],
      ['base', 'M86 86l16-16M92 90l10-10', 2],
      ['sun', getSparklePath(62, 44, 9) + getSparklePath(156, 68, 6)],
    ],
  },
  stars: {
    tone: 'blue',
    shapes: [
      ['soft', 'M52 66L100 50l50 8', 2],
      ['sun', 'M100 24l8 17 18 2-13 13 3 18-16-9-16 9 3-18-13-13 18-2z'],
      ['base', getSparklePath(52, 66, 11) + getSparklePath(150, 58, 11)],
    ],
  },
  anchor: {
    tone: 'blue',
    shapes: [
      ['sun', 'M108 30q22-14 30 4t34 6', 3],
      ['base', `${getCirclePath(100, 30, 8)}M100 38v56M85 51h30M71 72q5 22 29 22t29-22`, 6],
      ['base', 'M68 60l14 15-18 4zM132 60l-14 15 18 4z'],
      ['soft', getCirclePath(50, 58, 5) + getCirclePath(58, 42, 3)],
    ],
  },
  palm: {
    tone: 'accent',
    shapes: [
      ['base', 'M98 92q-4-26 6-48', 5],
      ['sun', ISLAND_PATH],
      [
        'base',
        'M104 44q-22-14-38 8q20-6 38-8q22-16 38 6q-20-5-38-6zM104 44q-6-22-28-18q16 8 28 18q8-24 28-20q-16 8-28 20z',
      ],
      ['base', getBirdPath(148, 66), 2],
    ],
  },
  sailboat: {
    tone: 'accent',
    shapes: [
      ['soft', getCloudPath(36, 50)],
      ['base', 'M102 18q28 26 32 62h-32zM62 86h78l-14 22H76z'],
      ['sun', 'M97 32v48H68z'],
      ['base', getBirdPath(142, 36), 2],
    ],
  },
  steppingStones: {
    tone: 'routine',
    shapes: [
      ['soft', 'M38 112V94q0-8 8-8h18q8 0 8 8v18zM82 112V82q0-8 8-8h18q8 0 8 8v30z'],
      ['base', 'M126 112V68q0-8 8-8h18q8 0 8 8v44z'],
      ['base', 'M55 76q14-32 38-12M103 62q12-26 30-12M143 60V24', 2],
      ['sun', 'M144 23l22 9-22 9z'],
    ],
  },
  sprout: {
    tone: 'accent',
    shapes: [
      ['base', 'M100 92V58', 4],
      ['sun', ISLAND_PATH],
      ['base', 'M100 60q-2-32 36-32q0 34-36 32z'],
      ['soft', 'M100 72q0-28-32-26q2 28 32 26z'],
      ['sun', getSparklePath(54, 34, 7) + getSparklePath(152, 58, 5)],
    ],
  },
  gauge: {
    tone: 'blue',
    shapes: [
      ['sun', getCirclePath(64, 42, 13)],
      ['soft', 'M68 110V80M100 110V58', 20],
      ['base', 'M132 110V36', 20],
      ['cutout', 'M128 42h8M128 56h8M128 70h8M128 84h8', 2],
    ],
  },
  logbook: {
    tone: 'violet',
    shapes: [
      ['base', 'M98 52q-18-12-42-6v46q24-6 42 4zM102 52q18-12 42-6v46q-24-6-42 4z'],
      ['cutout', 'M65 58q13-2 24 4M65 69q13-2 24 4M111 62q11-6 24-4M111 73q11-6 24-4', 2],
      ['sun', getSparklePath(100, 28, 12) + getSparklePath(158, 36, 5) + getSparklePath(44, 32, 5)],
    ],
  },
  chest: {
    tone: 'accent',
    shapes: [
      ['soft', 'M66 62V56q0-20 20-20h28q20 0 20 20v6z'],
      ['base', 'M66 66h68v44H66z'],
      ['sun', 'M92 58h16v20H92z' + getSparklePath(152, 42, 7)],
      ['cutout', 'M78 66v40M122 66v40', 2],
    ],
  },
  lighthouse: {
    tone: 'blue',
    shapes: [
      ['sun', 'M112 40l56-16v32zM88 40L40 27v26zM92 33h16v14H92z'],
      ['base', 'M100 18l14 14H86zM85 47h30v5h-4l7 58H82l7-58h-4z'],
      ['cutout', 'M90 64h20M88 82h24', 5],
    ],
  },
  buoy: {
    tone: 'slate',
    shapes: [
      ['soft', 'M34 50h32M44 62h26M134 42h30M130 56h22', 5],
      ['base', 'M86 88l13-46h8l9 48M92 66h19', 4],
      ['base', 'M74 86l54 4-6 22-46-4z'],
      ['sun', getCirclePath(104, 32, 9)],
    ],
  },
  calendar: {
    tone: 'accent',
    shapes: [
      ['sun', getCirclePath(146, 44, 14)],
      ['soft', getCloudPath(30, 56)],
      ['base', 'M74 32h52a8 8 0 0 1 8 8v70H66V40a8 8 0 0 1 8-8z'],
      ['cutout', 'M72 52h56v58H72z'],
      ['base', 'M84 25v10M116 25v10', 5],
      ['soft', [84, 100, 116].map((x) => getCirclePath(x, 66, 4) + getCirclePath(x, 82, 4)).join('')],
    ],
  },
  signpost: {
    tone: 'event',
    shapes: [
      ['base', 'M100 110V24', 5],
      ['sun', 'M78 32h48l12 11-12 11H78z'],
      ['base', 'M120 60H74L62 71l12 11h46z'],
      ['base', getBirdPath(40, 40), 2],
    ],
  },
} as const satisfies Record<string, Drawing>;

export type DrawingName = keyof typeof TIDE_DRAWINGS;
