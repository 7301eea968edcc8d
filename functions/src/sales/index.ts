import type { Area } from '../core/area';
import { markSold } from './markSold';
import { undoSale } from './undoSale';

export const salesArea: Area = { callables: { markSold, undoSale } };
