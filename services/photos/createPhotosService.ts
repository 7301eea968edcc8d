import type { Backend } from '../firebase/connectBackend';

export const createPhotosService = (_backend: Backend) => ({});
