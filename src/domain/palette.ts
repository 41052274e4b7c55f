/** The colours of tasks and habits, in the order in which new habits take them. Each is a tone of the theme. */
export const PALETTE_COLORS = ['blue', 'violet', 'teal', 'coral', 'amber', 'pink', 'green', 'slate'] as const;

export type PaletteColor = (typeof PALETTE_COLORS)[number];
