import { useState } from 'react';

/**
 * The limit of a live query. A resubscription rereads every document, so the limit doubles, which
 * keeps the total reads linear in the number of documents shown.
 */
export function useQueryLimit(pageSize: number) {
  const [maxCount, setMaxCount] = useState(pageSize);
  function raiseLimit(loadedCount: number) {
    if (loadedCount >= maxCount) setMaxCount(2 * maxCount);
  }
  return { maxCount, raiseLimit };
}
