import { useDeferredValue } from 'react';
import { buildIndex, prepareIndexRow, type IndexRow } from '@/engine/search';
import { CATEGORY_IDS } from '@/engine/word';
import { bank } from '@/lib/bank';
import { processAcrossFrames } from '@/lib/scheduling';
import { currentlyUnlocked, lookUp, useUnlocked, type Unlocked } from './access';
import { useDictionary } from './dictionary';

export const SHELVES = ['saved', 'all'] as const;
export type Shelf = (typeof SHELVES)[number];

const indexCache = new WeakMap<readonly string[], { unlocked: Unlocked; index: IndexRow[] }>();

/** Returns the sorted search index of `wordIds`, cached for that array instance. */
export function getIndex(wordIds: readonly string[], unlocked: Unlocked) {
  const cached = indexCache.get(wordIds);
  if (cached?.unlocked === unlocked) return cached.index;
  const index = buildIndex(wordIds.map((wordId) => lookUp(wordId, unlocked)));
  indexCache.set(wordIds, { unlocked, index });
  return index;
}

let bankWordIds: string[] | undefined;

function getBankWordIds() {
  bankWordIds ??= CATEGORY_IDS.flatMap((categoryId) => bank.words(categoryId).map(({ id }) => id));
  return bankWordIds;
}

/** The words of one shelf of the dictionary, from A to Z. */
export function useShelf(shelf: Shelf) {
  const unlocked = useUnlocked();
  // Deferred, so that a tap on a star does not wait for the index to be rebuilt.
  const savedIds = useDeferredValue(useDictionary((dictionary) => dictionary.savedIds));
  return getIndex(shelf === 'all' ? getBankWordIds() : savedIds, unlocked);
}

/** Indexes the saved words in the background, so that the dictionary does not parse on opening. */
export async function prefetchSavedIndex() {
  const { savedIds } = useDictionary.getState();
  await processAcrossFrames(savedIds, bank.find);
  await processAcrossFrames(getIndex(savedIds, currentlyUnlocked()), prepareIndexRow);
}
