import type { Area } from '../core/area';
import { indexPendingSales, indexSale, refreshTrends } from './updateIndex';

export const pricingArea: Area = {
  triggers: { indexSale },
  jobs: { indexPendingSales, refreshTrends },
};
