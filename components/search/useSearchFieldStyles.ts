import { frosted } from '@/constants/effects';
import { FIELD_HEIGHT, radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';

export const SEARCH_FIELD_COLORS = {
  hero: { text: 'onFrost', hint: 'softOnFrost' },
  header: { text: 'onInk', hint: 'softOnInk' },
  screen: { text: 'text', hint: 'muted' },
} as const;

export type SearchFieldVariant = keyof typeof SEARCH_FIELD_COLORS;

export const useSearchFieldStyles = createThemedStyles((colors) => ({
  container: { zIndex: 1 },
  box: {
    paddingStart: space.ms,
    borderWidth: 1,
    borderColor: colors.clearInk,
  },
  hero: {
    ...frosted,
    minHeight: 58,
    paddingEnd: 6,
    borderRadius: 18,
    backgroundColor: colors.frost,
  },
  header: { borderRadius: radius.pill, backgroundColor: colors.tileOnInk },
  screen: {
    minHeight: FIELD_HEIGHT,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  input: { paddingHorizontal: 6 },
}));
