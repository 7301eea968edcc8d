import { leftToRight } from '../language/bidi';

const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** Hebrew and English group digits the same way: 45,000. */
export const formatNumber = (value: number): string => grouped.format(value);

export const formatShekels = (value: number): string => `₪${formatNumber(value)}`;

export const formatPriceChange = (from: number, to: number): string =>
  leftToRight(`${formatNumber(from)} → ${formatNumber(to)}`);
