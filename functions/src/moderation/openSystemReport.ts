import type { Transaction } from 'firebase-admin/firestore';
import { pickContent } from '@/domain/listings/pickContent';
import type { Listing } from '@/domain/listings/types';
import type { SystemFinding } from '@/domain/moderation/systemReport';
import type { Evidence } from '@/domain/moderation/types';
import type { Server } from '../core/server';
import { buildReport } from './buildReport';
import { getReportsCollection } from './collections';

/** `listing.version` distinguishes a sale from an earlier one that the seller undid. */
const getSystemReportId = (listing: Listing, finding: SystemFinding): string =>
  finding.kind === 'heldRevision'
    ? `${listing.id}_revision_${finding.revision}`
    : `${listing.id}_sale_${listing.version}`;

function buildEvidence(listing: Listing, finding: SystemFinding): Evidence {
  const emptyFields = { reporterText: '', displayName: null, messages: [] };
  if (finding.kind === 'heldSale')
    return { ...emptyFields, listing: pickContent(listing), finding };
  const { content, ...heldRevision } = finding;
  return { ...emptyFields, listing: pickContent(content), finding: heldRevision };
}

/** Adds `finding` to the moderation queue. Performs no reads in `tx`. */
export function openSystemReport(
  server: Server,
  tx: Transaction,
  listing: Listing,
  finding: SystemFinding,
): void {
  const report = buildReport(
    {
      id: getSystemReportId(listing, finding),
      reporterId: null,
      targetType: 'listing',
      targetId: listing.id,
      targetUserId: listing.sellerId,
      reason: finding.kind,
      evidence: buildEvidence(listing, finding),
    },
    server.now(),
  );
  tx.set(getReportsCollection(server.db).doc(report.id), report);
}
