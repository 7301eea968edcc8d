import type { Area } from '../core/area';

export const promotionArea: Area = {};
