import type { Area } from '../core/area';

export const offersArea: Area = {};
