import { indexedDBLocalPersistence } from 'firebase/auth';

export const getAuthPersistence = () => indexedDBLocalPersistence;
