// Finds the rows that have just appeared in a list.

import { useEffect, useState } from 'react';
import { HIGHLIGHT_DURATION_MS } from './RowHighlight';

/** The predicate holds for a key that was added moments ago, but not at first. */
export function useEnteringKeys(
  keys: ReadonlySet<string>
): (key: string) => boolean {
  const [settledKeys, setSettledKeys] = useState(keys);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKeys(keys), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [keys]);

  return key => settledKeys.size > 0 && !settledKeys.has(key);
}
