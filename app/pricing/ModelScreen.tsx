import { ModelView } from '@/components/pricing/ModelView';
import type { ScreenProps } from '@/types/navigation';

export const ModelScreen = ({ route: { params } }: ScreenProps<'Model'>) => (
  <ModelView key={params.modelKey} modelKey={params.modelKey} />
);
