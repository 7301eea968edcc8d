import type { Backend } from '../firebase/connectBackend';

export const createSellersService = (_backend: Backend) => ({});
