import type { Hebrew } from '../types';

export const promotion: Hebrew<'promotion'> = {};
