import type { Hebrew } from '../types';

export const account: Hebrew<'account'> = {};
