import { CaseView } from '@/components/moderation/CaseView';
import type { ScreenProps } from '@/types/navigation';

export const ModerationCaseScreen = ({ route: { params } }: ScreenProps<'ModerationCase'>) => (
  <CaseView key={params.id} caseId={params.id} />
);
