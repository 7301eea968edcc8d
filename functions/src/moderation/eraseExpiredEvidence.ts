import type { Job } from '../core/area';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getReportsCollection } from './collections';
import { getEvidenceDirectory } from './evidencePhotos';

/** Updates the report last, so that the next run repeats an interrupted erasure. */
async function eraseEvidence({ db, media }: Server, reportId: string): Promise<void> {
  if (media) {
    const files = await media.list(getEvidenceDirectory(reportId));
    await Promise.all(files.map(({ path }) => media.remove(path)));
  }
  await getReportsCollection(db)
    .doc(reportId)
    .update({ evidence: null, evidenceExpiresAt: null, hasUncopiedPhotos: false });
}

export const eraseExpiredEvidence: Job = {
  schedule: 'every day 03:30',
  async run(server) {
    const query = getReportsCollection(server.db).where('evidenceExpiresAt', '<=', server.now());
    await processDocuments(query, ({ id }) => eraseEvidence(server, id));
  },
};
