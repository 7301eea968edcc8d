import type { Backend } from '../firebase/connectBackend';

export const createAlertsService = (_backend: Backend) => ({});
