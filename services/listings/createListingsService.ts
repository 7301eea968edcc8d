import type { Backend } from '../firebase/connectBackend';

export const createListingsService = (_backend: Backend) => ({});
