import type { Backend } from '../firebase/connectBackend';

export const createChatService = (_backend: Backend) => ({});
