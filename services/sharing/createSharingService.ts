import type { Backend } from '../firebase/connectBackend';

export const createSharingService = (_backend: Backend) => ({});
