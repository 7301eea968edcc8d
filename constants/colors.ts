/** Theme-independent colours: the accent and foregrounds on dark bars or photos. */
const fixed = {
  accent: '#c92a52',
  onAccent: '#ffffff',
  accentOnInk: '#ff6b8a',
  accentWashOnInk: 'rgba(255,107,138,0.09)',
  onInk: '#ffffff',
  softOnInk: '#c9c9d1',
  idleOnInk: '#9a9aa3',
  lineOnInk: 'rgba(255,255,255,0.08)',
  tileOnInk: 'rgba(255,255,255,0.16)',
  frost: 'rgba(255,255,255,0.72)',
  onFrost: '#0c0c0e',
  softOnFrost: '#3a3f4a',
  scrim: 'rgba(12,12,14,0.55)',
  heavyScrim: 'rgba(12,12,14,0.82)',
  clearInk: 'rgba(12,12,14,0)',
  mint: '#42d697',
  onMint: '#0c0c0e',
};

const light = {
  ...fixed,
  page: '#f3f5f9',
  panel: '#ffffff',
  frostedPanel: 'rgba(255,255,255,0.94)',
  line: '#e3e9ef',
  outline: '#c3cad5',
  text: '#1d2129',
  secondary: '#565c69',
  muted: '#676d7a',
  accentText: '#c92a52',
  accentTint: '#fdf0f3',
  ink: '#0c0c0e',
  /** Fill of `ink` buttons and selected chips. Inverted in the dark theme. */
  solid: '#0c0c0e',
  onSolid: '#ffffff',
  mintText: '#0b7a4f',
  mintTint: '#e6faf1',
  warning: '#8a5200',
  warningTint: '#fff3e0',
  error: '#b42318',
  errorTint: '#fef2f2',
  skeleton: '#e5e9ef',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...fixed,
  page: '#151820',
  panel: '#1d2129',
  frostedPanel: 'rgba(29,33,41,0.92)',
  line: '#2c313c',
  outline: '#474e5c',
  text: '#f3f5f9',
  secondary: '#a0a6b2',
  muted: '#8f96a3',
  accentText: '#ff6b8a',
  accentTint: '#3a1c27',
  ink: '#050506',
  solid: '#f3f5f9',
  onSolid: '#0c0c0e',
  mintText: '#42d697',
  mintTint: '#123528',
  warning: '#ffa726',
  warningTint: '#3e2a10',
  error: '#ff8a80',
  errorTint: '#3e1515',
  skeleton: '#2c313c',
};

export const THEMES = { light, dark };

/** Foreground and background pairs for `Pill` and `Notice`. */
export const TONES = {
  neutral: ['secondary', 'skeleton'],
  accent: ['accentText', 'accentTint'],
  success: ['mintText', 'mintTint'],
  warning: ['warning', 'warningTint'],
  error: ['error', 'errorTint'],
} as const satisfies Record<string, [ColorName, ColorName]>;

export type Tone = keyof typeof TONES;

export const TIER_FILLS = { diamond: '#bfeaff', gold: '#f6d477', silver: '#dfe3ea' };
