import type { Hebrew } from '../types';

export const listings: Hebrew<'listings'> = {};
