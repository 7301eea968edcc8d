import { getServices } from '../core/services';

export const isBillingAvailable = (): boolean => getServices().adapters.billing !== undefined;
