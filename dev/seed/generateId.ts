import { randomBytes } from 'node:crypto';
import { createId } from '@/domain/storage/ids';

/** The Node variant of utils/generateId, whose expo-crypto import needs a device or a browser. */
export const generateId = (): string => createId(randomBytes);
