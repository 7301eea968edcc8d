import { z } from 'zod';
import type { CallInput } from '@/domain/api/calls';
import { AppError } from '@/domain/errors/AppError';
import { cleanParagraphs } from '@/domain/language/cleanText';
import { pickContent } from '@/domain/listings/pickContent';
import { REPORT_RATE_LIMIT } from '@/domain/moderation/limits';
import { type Report, REPORT_REASONS } from '@/domain/moderation/types';
import { findReportTextError } from '@/domain/moderation/validation';
import { getUsersCollection } from '../account/collections';
import type { Callable } from '../core/area';
import { readDocument, readDocuments } from '../core/documents';
import { reserveQuota } from '../core/quota';
import { documentIdSchema, plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { buildReport } from './buildReport';
import { getOpenReportsQuery, getReportsCollection } from './collections';
import { copyEvidencePhotos } from './evidencePhotos';
import { readMessageEvidence } from './readMessageEvidence';
import { freeTextSchema, targetSchema } from './schemas';

/** A paused listing can be reported, so that pausing does not evade a report. */
async function readPublishedListing({ db }: Server, listingId: string) {
  const listing = await readListing(db, listingId);
  if (!listing?.publishedAt) throw new AppError('common.errors.notFound');
  return listing;
}

async function buildUserReport(
  server: Server,
  reporterId: string,
  { id, target, reason, text, conversationId }: CallInput<'fileReport'>,
): Promise<Report> {
  const listing = target.type === 'listing' ? await readPublishedListing(server, target.id) : null;
  const targetUserId = listing?.sellerId ?? target.id;
  if (targetUserId === reporterId) throw new AppError('moderation.errors.selfReport');
  const targetUser = await readDocument(getUsersCollection(server.db).doc(targetUserId));
  if (!targetUser) throw new AppError('common.errors.notFound');

  const evidence = {
    reporterText: cleanParagraphs(text),
    displayName: targetUser.displayName,
    listing: listing && pickContent(listing),
    messages: conversationId
      ? await readMessageEvidence(server, conversationId, reporterId, targetUserId)
      : [],
    finding: null,
  };
  return buildReport(
    {
      id,
      reporterId,
      targetType: target.type,
      targetId: target.id,
      targetUserId,
      reason,
      evidence,
    },
    server.now(),
  );
}

export const fileReport: Callable<'fileReport'> = {
  access: 'member',
  input: z.object({
    id: plainIdSchema,
    target: targetSchema,
    reason: z.enum(REPORT_REASONS),
    text: freeTextSchema,
    conversationId: documentIdSchema.nullable(),
  }),
  async run(server, caller, input) {
    const textError = findReportTextError(input.text);
    if (textError) throw textError;
    const report = await buildUserReport(server, caller.id, input);
    const reportRef = getReportsCollection(server.db).doc(report.id);
    const duplicatesQuery = getOpenReportsQuery(server.db, input.target).where(
      'reporterId',
      '==',
      caller.id,
    );

    await server.db.runTransaction(async (tx) => {
      const existingReport = await readDocument(reportRef, tx);
      if (existingReport?.reporterId === caller.id) return;
      if (existingReport) throw new AppError('common.errors.invalid', { field: 'id' });
      // The quota document also serializes concurrent reports of one reporter.
      const writeQuota = await reserveQuota(server, tx, caller.id, REPORT_RATE_LIMIT);
      const duplicates = await readDocuments(duplicatesQuery, tx);
      if (duplicates.length > 0) throw new AppError('moderation.errors.alreadyReported');
      writeQuota();
      tx.set(reportRef, report);
    });
    // The report is already stored, and `retryEvidenceCopies` repeats a failed copy.
    await copyEvidencePhotos(server, report.id).catch((error) =>
      console.error(`Failed to copy the photos of report ${report.id}.`, error),
    );
  },
};
