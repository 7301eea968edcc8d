import type { Area } from '../core/area';

export const catalogueArea: Area = {};
