import { getRandomBytes } from 'expo-crypto';
import { createId } from '@/domain/storage/ids';

/** Generates an id on the client, which makes retries and repeated presses idempotent. */
export const generateId = (): string => createId(getRandomBytes);
