export const ISRAEL_TIME_ZONE = 'Asia/Jerusalem';

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: ISRAEL_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The day in Israel at that moment, as YYYY-MM-DD. */
export const israelDay = (time: Date): string =>
  dayFormat.format(time).split('/').reverse().join('-');

/** The month in Israel at that moment, as YYYY-MM. */
export const israelMonth = (time: Date): string => israelDay(time).slice(0, 7);
