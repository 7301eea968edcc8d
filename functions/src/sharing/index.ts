import type { Area } from '../core/area';

export const sharingArea: Area = {};
