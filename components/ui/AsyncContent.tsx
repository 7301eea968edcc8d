import type { ReactNode } from 'react';
import type { AppError } from '@/domain/errors/AppError';
import type { Loadable } from '@/hooks/core/useSubscription';
import { useT } from '@/hooks/language/useLanguage';
import { StateCard } from './StateCard';

interface Props<T> {
  value: Loadable<T>;
  loading: ReactNode;
  /** Rendered when the data is null or an empty array. */
  empty: ReactNode;
  children(data: NonNullable<T>): ReactNode;
}

/** Renders the loading, failed, empty or ready state of `value`. */
export function AsyncContent<T>({ value, loading, empty, children }: Props<T>) {
  if (value.status === 'loading') return loading;
  if (value.status === 'failed') return <ErrorState {...value} />;
  const { data } = value;
  if (data === null || data === undefined) return empty;
  return Array.isArray(data) && data.length === 0 ? empty : children(data);
}

export function ErrorState({ error, retry }: { error: AppError; retry(): void }) {
  const t = useT();
  const message = t(error.code, error.values);
  return error.code === 'common.errors.offline' ? (
    <StateCard icon="cloud-offline-outline" title={message} body={t('common.offlineBody')} />
  ) : (
    <StateCard
      icon="alert-circle-outline"
      title={t('common.failedTitle')}
      body={message}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
