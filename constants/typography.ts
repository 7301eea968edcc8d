import type { TextStyle } from 'react-native';

const createTextStyle = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'] = '400',
) => ({ fontSize, lineHeight, fontWeight }) as const;

export const typography = {
  display: { ...createTextStyle(32, 40, '700'), letterSpacing: -0.6 },
  section: { ...createTextStyle(28, 34, '700'), letterSpacing: -0.4 },
  title: { ...createTextStyle(24, 30, '700'), letterSpacing: -0.3 },
  subtitle: createTextStyle(22, 28, '700'),
  heading: createTextStyle(20, 26, '600'),
  lead: createTextStyle(18, 24, '700'),
  strong: createTextStyle(15, 20, '600'),
  body: createTextStyle(15, 22),
  cardTitle: createTextStyle(14, 19, '600'),
  label: createTextStyle(13, 18, '600'),
  small: createTextStyle(13, 18),
  caption: createTextStyle(11, 14),
  tag: createTextStyle(11, 14, '700'),
  eyebrow: { ...createTextStyle(11, 14, '700'), letterSpacing: 1.6, textTransform: 'uppercase' },
  tiny: createTextStyle(10, 13, '600'),
  price: { ...createTextStyle(15, 20, '700'), fontVariant: ['tabular-nums'] },
  bigPrice: { ...createTextStyle(26, 32, '700'), fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Safari zooms the page when a field with smaller text takes focus. */
export const INPUT_FONT_SIZE = 16;
