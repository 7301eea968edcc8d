import { useState } from 'react';
import { hasListings, useCatalogueStore } from '../catalogue/useCatalogue';

/** `isPending` is true until the list calls `markRendered`, unless there are no cards to render. */
export function useFirstCards() {
  const [hasRendered, setHasRendered] = useState(false);
  const hasNoCards = useCatalogueStore(({ catalogue, error }) =>
    catalogue ? !hasListings(catalogue) : error !== null,
  );
  return { isPending: !hasRendered && !hasNoCards, markRendered: () => setHasRendered(true) };
}
