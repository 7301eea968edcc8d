import type { Area } from '../core/area';

export const privacyArea: Area = {};
