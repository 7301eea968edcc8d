import type { Hebrew } from '../types';

export const sellers: Hebrew<'sellers'> = {};
