import { getCaseId } from '@/domain/moderation/cases';
import type { ReportTarget } from '@/domain/moderation/types';
import { openScreen } from '../shell/navigation';

export const openCase = (target: ReportTarget): void =>
  openScreen('ModerationCase', { id: getCaseId(target) });
