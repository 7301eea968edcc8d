import { type ComponentType, useEffect } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ErrorState } from '@/components/ui/AsyncContent';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { toAppError } from '@/domain/errors/toAppError';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import type { Destinations } from '@/types/navigation';
import { loadLazyChunk, useLazyChunk } from './useLazyChunk';

type LazyScreenName = Exclude<keyof Destinations, 'Home'>;

interface Props {
  route: { name: LazyScreenName };
}

const loadChunk = () => void loadLazyChunk().catch(toAppError);

/** Renders the screen for `route` from the lazy chunk, with loading and error states. */
export function LazyScreen({ route }: Props) {
  const t = useT();
  const { chunk, error } = useLazyChunk();
  const isOnline = useOnline();
  useEffect(() => loadChunk(), [isOnline]);

  if (!chunk) {
    return (
      <Screen title={t('common.appName')} back={false}>
        {error ? <ErrorState error={error} retry={loadChunk} /> : <SkeletonRows />}
      </Screen>
    );
  }
  const LoadedScreen = chunk.screens[route.name] as ComponentType<object> as ComponentType<Props>;
  return <LoadedScreen route={route} />;
}
