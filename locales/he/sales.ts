import type { Hebrew } from '../types';

export const sales: Hebrew<'sales'> = {};
