import type { Area } from '../core/area';

export const salesArea: Area = {};
