import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 100;

/**
 * The trimmed `text`, debounced unless it is empty. `useDeferredValue` must not feed a FlashList, which drops its
 * layouts during render: until a deferred render commits, the layout event of a mounted row would throw.
 */
export function useSearchQuery(text: string): string {
  const trimmedText = text.trim();
  const [query, setQuery] = useState(trimmedText);
  if (trimmedText === '' && query !== '') setQuery('');
  useEffect(() => {
    const timeout = setTimeout(() => setQuery(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [trimmedText]);
  return query;
}
