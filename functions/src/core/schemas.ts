import { z } from 'zod';

/** The id of a user, or one that the app made. Without `_`, a pair of them is unambiguous. */
export const plainId = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** Any document's id. Without `/`, it can't name another path. */
export const documentId = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
