import type { Hebrew } from '../types';

export const sell: Hebrew<'sell'> = {};
