export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48, huge: 64 } as const;

export const radius = {
  field: 12,
  tile: 14,
  panel: 16,
  card: 20,
  capsule: 22,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const maxWidth = {
  content: 1280,
  reading: 760,
  form: 560,
  dialog: 400,
  state: 360,
} as const;

export const WIDE_BREAKPOINT = 900;
export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 52;
