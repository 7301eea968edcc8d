import type { Hebrew } from '../types';

export const moderation: Hebrew<'moderation'> = {};
