import { useState } from 'react';
import { parseSearchName, suggestSearchName } from '@/domain/saved/searchName';
import type { SavedSearchSettings } from '@/domain/saved/types';
import type { SearchCriteria } from '@/domain/search/criteria';
import { sameCriteria } from '@/domain/search/criteriaParams';
import { generateId } from '@/utils/generateId';
import { requireSignIn } from '../account/requireSignIn';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { useCriteriaLabels } from '../search/useCriteriaLabels';
import { showSuccess } from '../shell/useToast';
import { useSavedStore } from './useSavedStore';

interface Draft extends SavedSearchSettings {
  userId: string;
  requestId: string;
  criteria: SearchCriteria;
}

export function useSaveSearch(criteria: SearchCriteria) {
  const t = useT();
  const getLabels = useCriteriaLabels();
  const searches = useSavedStore((state) => state.searches.data);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const save = useAction(async ({ saved }, { userId, requestId, ...input }: Draft) => {
    const { query, filters } = input.criteria;
    const settings = { name: parseSearchName(input.name), notify: input.notify };
    await saved.saveSearch(userId, requestId, { query: query.trim(), filters, ...settings });
    setDraft(null);
    showSuccess(t('saved.searchSaved'));
    requestPushPermission();
  });

  function createDraft(userId: string): Draft {
    const labels = [criteria.query, ...getLabels(criteria).map(({ label }) => label)];
    const hasCriteria = labels.some((label) => label.trim() !== '');
    const name = hasCriteria ? suggestSearchName(labels) : t('saved.allWatches');
    return { userId, requestId: generateId(), criteria, name, notify: true };
  }

  /** Keeps the typed name when the sheet is reopened for the same criteria. */
  function openSheet() {
    requireSignIn((user) => {
      const canReuseDraft = draft?.userId === user.id && sameCriteria(draft.criteria, criteria);
      if (!canReuseDraft) setDraft(createDraft(user.id));
      save.clearError();
      setIsOpen(true);
    });
  }

  return {
    /** Null while the sheet is closed. */
    draft: isOpen ? draft : null,
    // While `save` is busy, the store already holds its unconfirmed write.
    duplicate: save.busy ? undefined : searches?.find((search) => sameCriteria(search, criteria)),
    save,
    openSheet,
    closeSheet: () => setIsOpen(false),
    updateDraft: (changes: Partial<SavedSearchSettings>) =>
      setDraft((current) => current && { ...current, ...changes }),
  };
}
