import { z } from 'zod';
import type { StockChange, StockChangeResult } from '@/domain/dealer/api';
import { STOCK_BATCH_SIZE } from '@/domain/dealer/limits';
import { validateNewPrice } from '@/domain/dealer/priceAdjustment';
import { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import { EDIT_RATE_LIMIT, RESUME_RATE_LIMIT } from '@/domain/listings/limits';
import { getLatestContent } from '@/domain/listings/review';
import type { Callable } from '../core/area';
import { spendQuota } from '../core/quota';
import { plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { assertOwner, readListingWithReview } from '../listings/ownedListing';
import { applyListingCommand } from '../listings/runListingCommand';
import { isNewRevision, writeRevision } from '../listings/writeRevision';
import { requireMedia } from '../photos/photoFiles';

const changeSchema = z.discriminatedUnion('action', [
  z.object({ id: plainIdSchema, action: z.enum(['pause', 'resume']) }),
  z.object({ id: plainIdSchema, action: z.literal('reprice'), priceIls: z.int() }),
]);

async function repriceListing(
  server: Server,
  sellerId: string,
  listingId: string,
  priceIls: number,
) {
  requireMedia(server);
  const priceError = validateNewPrice(priceIls);
  if (priceError) throw priceError;
  await server.db.runTransaction(async (tx) => {
    const stored = await readListingWithReview(server.db, listingId, tx);
    assertOwner(stored, sellerId);
    const { status } = stored.listing;
    if (status !== 'active' && status !== 'paused')
      throw new AppError(`listings.errors.status.${status}`);
    // A new revision would supersede the held one and restart its 24-hour review.
    if (stored.review.verdict === 'held') throw new AppError('listings.errors.status.pending');
    const content = { ...getLatestContent(stored), priceIls };
    if (isNewRevision(stored, content)) writeRevision(server, tx, stored, content);
  });
}

async function applyChange(
  server: Server,
  sellerId: string,
  change: StockChange,
): Promise<StockChangeResult> {
  try {
    if (change.action === 'reprice')
      await repriceListing(server, sellerId, change.id, change.priceIls);
    else await applyListingCommand(server, sellerId, change.id, change.action);
    return { id: change.id, error: null };
  } catch (error) {
    const { code, values } = toAppError(error);
    return { id: change.id, error: { code, values } };
  }
}

export const updateStock: Callable<'updateStock'> = {
  access: 'member',
  input: z.object({ changes: z.array(changeSchema).max(STOCK_BATCH_SIZE) }),
  async run(server, caller, { changes }) {
    const editCount = changes.filter(({ action }) => action === 'reprice').length;
    const resumeCount = changes.filter(({ action }) => action === 'resume').length;
    // One quota write per batch: the parallel transactions below would contend for that document.
    if (editCount > 0) await spendQuota(server, caller.id, EDIT_RATE_LIMIT, editCount);
    if (resumeCount > 0) await spendQuota(server, caller.id, RESUME_RATE_LIMIT, resumeCount);
    return Promise.all(changes.map((change) => applyChange(server, caller.id, change)));
  },
};
