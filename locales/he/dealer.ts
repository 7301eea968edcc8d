import type { Hebrew } from '../types';

export const dealer: Hebrew<'dealer'> = {};
