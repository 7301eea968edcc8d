import type { Area } from '../core/area';

export const listingsArea: Area = {};
