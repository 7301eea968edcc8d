import { addRecentSearch, getRecentSearchesEntry } from '@/domain/search/recentSearches';
import { useSession } from '../account/useSession';
import { getServices } from '../core/services';

export async function saveRecentSearch(query: string): Promise<void> {
  const { status, user } = useSession.getState();
  // The user is not known yet, and their query must not be stored in the signed-out list.
  if (status === 'restoring') return;
  const { storage } = getServices();
  const entry = getRecentSearchesEntry(user?.id ?? null);
  await storage.writeCache(entry, addRecentSearch((await storage.read(entry)) ?? [], query));
}
