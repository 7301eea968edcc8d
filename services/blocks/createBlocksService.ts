import type { Backend } from '../firebase/connectBackend';

export const createBlocksService = (_backend: Backend) => ({});
