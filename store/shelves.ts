import { useShallow } from 'zustand/react/shallow';
import { buildIndex, type IndexRow } from '@/engine/search';
import { CATEGORY_IDS } from '@/engine/word';
import { bank } from '@/lib/bank';
import { lookUp, useUnlocked, type Unlocked } from './access';
import { useDictionary } from './dictionary';

export const SHELVES = ['saved', 'all'] as const;
export type Shelf = (typeof SHELVES)[number];

export const indexOf = (wordIds: Iterable<string>, unlocked: Unlocked) =>
  buildIndex(Array.from(wordIds, (wordId) => lookUp(wordId, unlocked)));

const bankIndexes = new WeakMap<Unlocked, IndexRow[]>();

function bankIndex(unlocked: Unlocked) {
  const index =
    bankIndexes.get(unlocked) ??
    indexOf(
      CATEGORY_IDS.flatMap((id) => bank.words(id).map((word) => word.id)),
      unlocked,
    );
  bankIndexes.set(unlocked, index);
  return index;
}

/** The words of one shelf of the dictionary, from A to Z. */
export function useShelf(shelf: Shelf) {
  const unlocked = useUnlocked();
  const savedIds = useDictionary(useShallow(({ saved }) => [...saved.keys()]));
  return shelf === 'all' ? bankIndex(unlocked) : indexOf(savedIds, unlocked);
}
