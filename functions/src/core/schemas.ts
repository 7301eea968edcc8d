import { z } from 'zod';
import { isDocumentId } from '@/domain/storage/ids';

/** A user id or a client-generated id. Excludes `_`, the separator of `createPairId`. */
export const plainIdSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

export const documentIdSchema = z.string().refine(isDocumentId);
