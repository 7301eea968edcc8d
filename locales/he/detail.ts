import type { Hebrew } from '../types';

export const detail: Hebrew<'detail'> = {};
