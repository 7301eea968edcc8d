import { useEffect, useEffectEvent, useState } from 'react';
import type { SignedInUser } from '@/domain/account/types';
import type { EditableListing } from '@/domain/listings/review';
import { type OpenedDraft, openEditDraft, openNewDraft } from './draftStorage';

/** Loads the draft of `edited`, or of a new listing, once on mount. Works offline. */
export function useOpenedDraft(
  user: SignedInUser,
  edited: EditableListing | null,
): OpenedDraft | null {
  const [opened, setOpened] = useState<OpenedDraft | null>(null);
  const openDraft = useEffectEvent(() => (edited ? openEditDraft(edited) : openNewDraft(user)));
  useEffect(() => void openDraft().then(setOpened), []);
  return opened;
}
