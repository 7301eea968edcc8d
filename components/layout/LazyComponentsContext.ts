import { createContext } from 'react';
import type { RecentlySoldRail } from '../pricing/RecentlySoldRail';
import type { Suggestions } from '../search/Suggestions';

/** Components that Home renders from the lazy chunk. Null until the chunk has loaded. */
export const LazyComponentsContext = createContext<{
  RecentlySoldRail: typeof RecentlySoldRail;
  Suggestions: typeof Suggestions;
} | null>(null);
