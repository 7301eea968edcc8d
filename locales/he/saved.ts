import type { Hebrew } from '../types';

export const saved: Hebrew<'saved'> = {};
