import type { Backend } from '../firebase/connectBackend';

export const createPromotionService = (_backend: Backend) => ({});
