import type { Area } from '../core/area';
import { alertDueReports } from './alertDueReports';
import { retryDecisionEffects } from './completeDecision';
import { decideCase } from './decideCase';
import { eraseExpiredEvidence } from './eraseExpiredEvidence';
import { copySystemReportPhotos, retryEvidenceCopies } from './evidencePhotos';
import { fileReport } from './fileReport';
import { reverseDecision } from './reverseDecision';

export const moderationArea: Area = {
  callables: { fileReport, decideCase, reverseDecision },
  triggers: { copySystemReportPhotos },
  jobs: { alertDueReports, retryDecisionEffects, retryEvidenceCopies, eraseExpiredEvidence },
};
