import type { Hebrew } from '../types';

export const blocks: Hebrew<'blocks'> = {};
