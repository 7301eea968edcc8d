import { useMemo } from 'react';
import { DAY, HOUR, MINUTE } from '@/domain/time/durations';
import { ISRAEL_TIME_ZONE } from '@/domain/time/israel';
import { useLanguage, useT } from './useLanguage';

function createDateFormatters(locale: string) {
  const createFormatter = (options: Intl.DateTimeFormatOptions) => {
    // `Intl.DateTimeFormat` is slow to construct, so it is created lazily and cached.
    let formatter: Intl.DateTimeFormat | undefined;
    return (time: Date) =>
      (formatter ??= new Intl.DateTimeFormat(locale, {
        timeZone: ISRAEL_TIME_ZONE,
        ...options,
      })).format(time);
  };
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return {
    date: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: createFormatter({ day: 'numeric', month: 'short' }),
    dateAndTime: createFormatter({ day: 'numeric', month: 'short', ...clock }),
    time: createFormatter(clock),
    monthAndYear: createFormatter({ month: 'long', year: 'numeric' }),
    shortMonth: createFormatter({ month: 'short' }),
  };
}

const DATE_FORMATTERS = { en: createDateFormatters('en-GB'), he: createDateFormatters('he-IL') };

/** Date and duration formatters for the current language, in the Asia/Jerusalem time zone. */
export function useFormat() {
  const language = useLanguage();
  const t = useT();
  return useMemo(
    () => ({
      ...DATE_FORMATTERS[language],
      duration(ms: number) {
        if (ms >= 2 * DAY) return t('common.days', { count: Math.round(ms / DAY) });
        if (ms >= HOUR) return t('common.hours', { count: Math.round(ms / HOUR) });
        return t('common.minutes', { count: Math.max(1, Math.floor(ms / MINUTE)) });
      },
    }),
    [language, t],
  );
}
