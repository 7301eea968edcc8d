import { isolate } from '@/domain/language/bidi';
import type { SavedSearch } from '@/domain/saved/types';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CriteriaPills } from './CriteriaPills';

export function DuplicateSearchSheet({
  search,
  onClose,
}: {
  search: SavedSearch;
  onClose(): void;
}) {
  const t = useT();
  function openSavedSearches() {
    onClose();
    openScreen('Saved', { tab: 'searches' });
  }
  return (
    <Sheet
      title={t('saved.searchSaved')}
      onClose={onClose}
      footer={<Button large label={t('saved.openSearches')} onPress={openSavedSearches} />}
    >
      <Notice tone="success" message={t('saved.alreadySaved', { name: isolate(search.name) })} />
      <CriteriaPills criteria={search} />
    </Sheet>
  );
}
