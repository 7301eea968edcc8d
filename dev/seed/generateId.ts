import { randomBytes } from 'node:crypto';
import { createId } from '@/domain/storage/ids';

export const generateId = (): string => createId(randomBytes);
