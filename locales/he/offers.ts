import type { Hebrew } from '../types';

export const offers: Hebrew<'offers'> = {};
