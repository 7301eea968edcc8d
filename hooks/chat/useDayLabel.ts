import { after, DAY, MINUTE } from '@/domain/time/durations';
import { israelDay } from '@/domain/time/israel';
import { useNow } from '../core/useNow';
import { useFormat } from '../language/useFormat';
import { useT } from '../language/useLanguage';

const YEAR_LENGTH = 4;

/** Labels the day of `time` as "Today", "Yesterday" or a date. Omits the current year. */
export function useDayLabel(time: Date): { label: string; isToday: boolean } {
  const t = useT();
  const format = useFormat();
  const today = israelDay(useNow(MINUTE));
  const day = israelDay(time);
  if (day >= today) return { label: t('chat.today'), isToday: true };

  const isYesterday = day === israelDay(after(new Date(today), -DAY));
  const formatDay = day.startsWith(today.slice(0, YEAR_LENGTH)) ? format.dayAndMonth : format.date;
  return { label: isYesterday ? t('chat.yesterday') : formatDay(time), isToday: false };
}
