import type { ServerMediaStore } from '@/domain/media/MediaStore';
import type { Evidence, Report } from '@/domain/moderation/types';
import type { Job, Trigger } from '../core/area';
import { computeSha256 } from '../core/computeSha256';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getReportsCollection } from './collections';

export const getEvidenceDirectory = (reportId: string): string => `evidence/${reportId}/`;

/** Copies the file at `url` into the evidence directory and returns the URL of the copy. */
async function copyPhoto(media: ServerMediaStore, reportId: string, url: string): Promise<string> {
  const sourcePath = media.parsePath(url);
  if (!sourcePath) return url;
  // Hashing makes a repeated copy idempotent and keeps the uploader's id out of the URL.
  const fileName = computeSha256(sourcePath);
  const copyPath = `${getEvidenceDirectory(reportId)}${fileName}.jpg`;
  const bytes = await media.read(sourcePath);
  if (bytes) await media.write(copyPath, bytes);
  return media.getUrl(copyPath);
}

async function mapPhotoUrls(
  evidence: Evidence,
  mapUrl: (url: string) => Promise<string>,
): Promise<Evidence> {
  let { listing, finding } = evidence;
  if (listing)
    listing = { ...listing, photoUrls: await Promise.all(listing.photoUrls.map(mapUrl)) };
  if (finding?.kind === 'heldRevision') {
    const duplicatePhotos = await Promise.all(
      finding.duplicatePhotos.map(async (duplicate) => ({
        ...duplicate,
        photoUrl: await mapUrl(duplicate.photoUrl),
        originalUrl: await mapUrl(duplicate.originalUrl),
      })),
    );
    finding = { ...finding, duplicatePhotos };
  }
  return { ...evidence, listing, finding };
}

/** Replaces the photos in the evidence of `reportId` with copies that the uploader cannot delete. */
export async function copyEvidencePhotos({ db, media }: Server, reportId: string): Promise<void> {
  const reportRef = getReportsCollection(db).doc(reportId);
  const report = await readDocument(reportRef);
  if (!media || !report?.hasUncopiedPhotos || !report.evidence) return;
  const evidence = await mapPhotoUrls(report.evidence, (url) => copyPhoto(media, reportId, url));
  await reportRef.update({ evidence, hasUncopiedPhotos: false });
}

/** `fileReport` copies the photos of user reports itself. */
export const copySystemReportPhotos: Trigger<Report> = {
  document: 'reports/{id}',
  when: (_before, after) => after !== null && after.reporterId === null && after.hasUncopiedPhotos,
  run: (server, { id }) => copyEvidencePhotos(server, id),
};

const queryUncopiedReports = ({ db }: Server) =>
  getReportsCollection(db).where('hasUncopiedPhotos', '==', true);

/** Finishes the outstanding copies for reports about `userId`. Call before deleting their photos. */
export function copyEvidenceAboutUser(server: Server, userId: string): Promise<void> {
  const query = queryUncopiedReports(server).where('targetUserId', '==', userId);
  return processDocuments(query, ({ id }) => copyEvidencePhotos(server, id));
}

export const retryEvidenceCopies: Job = {
  schedule: 'every 5 minutes',
  run: (server) =>
    processDocuments(queryUncopiedReports(server), ({ id }) => copyEvidencePhotos(server, id)),
};
