import type { Hebrew } from '../types';

export const alerts: Hebrew<'alerts'> = {};
