import { MINUTE } from '@/domain/time/durations';
import { israelMonth } from '@/domain/time/israel';
import { useNow } from '../core/useNow';

/** The current month in Israel, as YYYY-MM. */
export const useCurrentMonth = (): string => israelMonth(useNow(MINUTE));
