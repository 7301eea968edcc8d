import type { Hebrew } from '../types';

export const home: Hebrew<'home'> = {};
