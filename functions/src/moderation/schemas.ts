import { z } from 'zod';
import { TARGET_TYPES } from '@/domain/moderation/types';
import { plainIdSchema } from '../core/schemas';

export const targetSchema = z.object({ type: z.enum(TARGET_TYPES), id: plainIdSchema });

/** Bounds the request size. The limits that users see are in domain/moderation/validation. */
export const freeTextSchema = z.string().max(10_000);
