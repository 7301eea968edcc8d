import type { Backend } from '../firebase/connectBackend';

export const createSalesService = (_backend: Backend) => ({});
