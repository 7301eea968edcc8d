import type { Hebrew } from '../types';

export const privacy: Hebrew<'privacy'> = {};
