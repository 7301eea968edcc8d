import type { Backend } from '../firebase/connectBackend';

export const createSavedService = (_backend: Backend) => ({});
