import type { Area } from '../core/area';

export const alertsArea: Area = {};
