import type { Hebrew } from '../types';

export const pricing: Hebrew<'pricing'> = {};
