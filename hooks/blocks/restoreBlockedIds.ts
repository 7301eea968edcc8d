import { lastUserEntry } from '@/domain/account/storageEntries';
import { getBlockedIdsEntry } from '@/domain/blocks/blockedIdsEntry';
import { getServices } from '../core/services';
import { setBlockedIds } from './useBlockedIds';

/** Loads the last user's cached blocks at startup, so that Home never shows a blocked seller. */
export async function restoreBlockedIds(): Promise<void> {
  const { storage } = getServices();
  const lastUser = await storage.read(lastUserEntry);
  const blockedIds = lastUser && (await storage.read(getBlockedIdsEntry(lastUser.id)));
  if (blockedIds) setBlockedIds(blockedIds);
}
