import type { Backend } from '../firebase/connectBackend';

export const createModerationService = (_backend: Backend) => ({});
