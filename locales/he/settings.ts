import type { Hebrew } from '../types';

export const settings: Hebrew<'settings'> = {};
