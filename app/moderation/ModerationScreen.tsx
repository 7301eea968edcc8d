import { ModerationView } from '@/components/moderation/ModerationView';
import type { ScreenProps } from '@/types/navigation';

export const ModerationScreen = ({ route: { params } }: ScreenProps<'Moderation'>) => (
  <ModerationView tab={params?.tab === 'log' ? 'log' : 'queue'} />
);
