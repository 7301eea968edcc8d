import type { Backend } from '../firebase/connectBackend';

export const createOffersService = (_backend: Backend) => ({});
