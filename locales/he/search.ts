import type { Hebrew } from '../types';

export const search: Hebrew<'search'> = {};
