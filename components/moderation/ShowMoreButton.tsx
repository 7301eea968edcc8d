import type { PagedList } from '@/hooks/core/usePagedSubscription';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';

export function ShowMoreButton({ list }: { list: PagedList<unknown> }) {
  const t = useT();
  if (!list.hasMore) return null;
  return <Button variant="outlined" label={t('common.showMore')} onPress={list.loadMore} />;
}
