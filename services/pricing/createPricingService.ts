import type { Backend } from '../firebase/connectBackend';

export const createPricingService = (_backend: Backend) => ({});
