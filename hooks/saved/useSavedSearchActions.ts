import { useState } from 'react';
import { isolate } from '@/domain/language/bidi';
import { parseSearchName } from '@/domain/saved/searchName';
import type { SavedSearch } from '@/domain/saved/types';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError } from '../shell/useToast';

export function useSavedSearchActions(search: SavedSearch) {
  const t = useT();
  const [isRenaming, setIsRenaming] = useState(false);
  const [typedName, setTypedName] = useState<string | null>(null);
  const newName = typedName ?? search.name;

  const setNotify = useAction(async ({ saved }, notify: boolean) => {
    await saved.updateSearch(search.id, { notify });
    if (notify) requestPushPermission();
  }, showError);

  const renameSearch = useAction(async ({ saved }) => {
    await saved.updateSearch(search.id, { name: parseSearchName(newName) });
    setIsRenaming(false);
    setTypedName(null);
  });

  const deleteSearch = useAction(({ saved }) => saved.deleteSearch(search), showError);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('saved.deleteTitle'),
      body: t('saved.deleteBody', { name: isolate(search.name) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await deleteSearch.run();
  }

  return {
    isRenaming,
    setIsRenaming,
    newName,
    setNewName: setTypedName,
    renameSearch,
    setNotify,
    confirmDeletion,
  };
}
