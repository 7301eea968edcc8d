import { useState } from 'react';

/** Multi-selection of listing ids. A selection is active only while `scope` is unchanged. */
export function useSelection(scope: string) {
  const [state, setState] = useState<{ scope: string; ids: string[] } | null>(null);
  const isActive = state?.scope === scope;
  const ids = isActive ? state.ids : [];
  const selectIds = (newIds: string[]) => setState({ scope, ids: newIds });
  return {
    isActive,
    ids,
    selectIds,
    toggleId: (id: string) =>
      selectIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
    endSelection: () => setState(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
