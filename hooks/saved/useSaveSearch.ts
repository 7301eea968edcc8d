import { useState } from 'react';
import { parseSearchName, suggestSearchName } from '@/domain/saved/searchName';
import type { SavedSearchInput, SavedSearchSettings } from '@/domain/saved/types';
import type { SearchCriteria } from '@/domain/search/criteria';
import { sameCriteria } from '@/domain/search/criteriaParams';
import { createPairId } from '@/domain/storage/ids';
import { generateId } from '@/utils/generateId';
import { requireSignIn } from '../account/requireSignIn';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { useCriteriaLabels } from '../search/useCriteriaLabels';
import { showSuccess } from '../shell/useToast';
import { useSavedStore } from './useSavedStore';

export function useSaveSearch(criteria: SearchCriteria) {
  const t = useT();
  const getLabels = useCriteriaLabels();
  const searches = useSavedStore((state) => state.searches.data);
  const [draft, setDraft] = useState<SavedSearchInput | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const save = useAction(async ({ saved }, input: SavedSearchInput) => {
    await saved.saveSearch({ ...input, name: parseSearchName(input.name) });
    setDraft(null);
    showSuccess(t('saved.searchSaved'));
    requestPushPermission();
  });

  function createDraft(userId: string): SavedSearchInput {
    const query = criteria.query.trim();
    const labels = [query, ...getLabels(criteria).map(({ label }) => label)].filter(Boolean);
    const name = labels.length > 0 ? suggestSearchName(labels) : t('saved.allWatches');
    const id = createPairId(userId, generateId());
    return { id, userId, query, filters: criteria.filters, name, notify: true };
  }

  /** Keeps the typed name when the sheet is reopened for the same criteria. */
  function openSheet() {
    requireSignIn((user) => {
      const canReuseDraft = draft?.userId === user.id && sameCriteria(draft, criteria);
      if (!canReuseDraft) setDraft(createDraft(user.id));
      save.clearError();
      setIsOpen(true);
    });
  }

  function updateDraft(changes: Partial<SavedSearchSettings>) {
    save.clearError();
    setDraft((current) => current && { ...current, ...changes });
  }

  return {
    /** Null while the sheet is closed. */
    draft: isOpen ? draft : null,
    // `searches` includes the unconfirmed write of `draft`, which is not a duplicate.
    duplicate: searches?.find(
      (search) => search.id !== draft?.id && sameCriteria(search, criteria),
    ),
    save,
    openSheet,
    closeSheet: () => setIsOpen(false),
    updateDraft,
  };
}
