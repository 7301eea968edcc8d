export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The moment `ms` after `time`; before it when `ms` is negative. */
export const after = (time: Date, ms: number): Date => new Date(time.getTime() + ms);
