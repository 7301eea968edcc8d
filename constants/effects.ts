import { Platform, type ViewStyle } from 'react-native';

export const shadows = {
  dock: '0 -8px 32px rgba(0,0,0,0.35)',
  sell: '0 8px 24px rgba(201,42,82,0.45)',
  capsule: '0 12px 40px rgba(0,0,0,0.45)',
  floating: '0 16px 48px rgba(12,12,14,0.22)',
} as const;

/** Backdrop blur on web. Native platforms use only the translucent fill. */
export const frosted = Platform.select({
  web: { backdropFilter: 'blur(24px) saturate(160%)' },
  default: {},
}) as ViewStyle;

export const motion = { curve: [0.22, 1, 0.36, 1], quick: 200, slow: 380 } as const;
