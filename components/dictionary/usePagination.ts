import { startTransition, useState } from 'react';

/** The rows that fit below the search field on a phone. */
const FIRST_PAGE_SIZE = 4;
const GROWTH_FACTOR = 4;

/** Limits `items` so that a keystroke renders few rows. A new `resetKey` restores the first page. */
export function usePagination<T>(items: readonly T[], resetKey: string) {
  const [page, setPage] = useState({ resetKey, size: FIRST_PAGE_SIZE });
  const size = page.resetKey === resetKey ? page.size : FIRST_PAGE_SIZE;

  function loadMore() {
    if (size >= items.length) return;
    startTransition(() => setPage({ resetKey, size: size * GROWTH_FACTOR }));
  }
  return { loadedItems: items.slice(0, size), loadMore };
}
