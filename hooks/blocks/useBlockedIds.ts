import { create } from 'zustand';

const useBlockStore = create<{ blockedIds: ReadonlySet<string> }>(() => ({
  blockedIds: new Set(),
}));

/** Ids of the users whom the current user has blocked. Empty while signed out. */
export const useBlockedIds = (): ReadonlySet<string> => useBlockStore((state) => state.blockedIds);

/** Keeps the current set if it equals `ids`, so that dependent lists are not recomputed. */
export function setBlockedIds(ids: string[]): void {
  const { blockedIds } = useBlockStore.getState();
  const isUnchanged = ids.length === blockedIds.size && ids.every((id) => blockedIds.has(id));
  if (!isUnchanged) useBlockStore.setState({ blockedIds: new Set(ids) });
}
