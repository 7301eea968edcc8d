import type { Area } from '../core/area';

export const pricingArea: Area = {};
