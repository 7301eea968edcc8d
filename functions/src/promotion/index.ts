import type { Area } from '../core/area';
import { expireTiers } from './expireTiers';
import { redeemReceipt } from './redeemReceipt';

export const promotionArea: Area = {
  callables: { redeemReceipt },
  jobs: { expireTiers },
};
