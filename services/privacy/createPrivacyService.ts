import type { Backend } from '../firebase/connectBackend';

export const createPrivacyService = (_backend: Backend) => ({});
