import type { LocalAdapterContext } from '../LocalAdapterContext';

export const createLocalBilling = (_app: LocalAdapterContext) => undefined;
