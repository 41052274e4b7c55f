export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radii = { sm: 12, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TOAST_HEIGHT = 52;
/** The padding at the end of a list, which `ToastStrip` takes while it holds a toast. */
export const TOAST_CLEARANCE = TOAST_HEIGHT + 2 * spacing.sm;
export const MOTION_DURATION_MS = 220;
/** For text in controls of a fixed size, such as the tab bar. Other text scales without limit. */
export const COMPACT_FONT_SCALE_LIMIT = 1.25;
