import { formatNumber } from '../money/formatShekels';

/** Formats the magnitude of `percent`, with one decimal below 100. */
export function formatPercent(percent: number): string {
  const magnitude = Math.abs(percent);
  return `${magnitude < 100 ? magnitude.toFixed(1) : formatNumber(magnitude)}%`;
}

/** `flat` when `formatPercent` would show 0.0%. */
export function getChangeDirection(percent: number): 'up' | 'down' | 'flat' {
  if (Math.abs(percent) < 0.05) return 'flat';
  return percent > 0 ? 'up' : 'down';
}
