import type { Hebrew } from '../types';

export const chat: Hebrew<'chat'> = {};
