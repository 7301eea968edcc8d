import type { Hebrew } from '../types';

export const sharing: Hebrew<'sharing'> = {};
