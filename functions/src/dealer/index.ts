import type { Area } from '../core/area';
import { countListingInterest } from './countListingInterest';
import { updateStock } from './updateStock';

export const dealerArea: Area = { callables: { updateStock, countListingInterest } };
