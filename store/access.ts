// Every round, look-up and link learns here what this player may see.
import { unlockedCategories } from '@/engine/access';
import type { Entry } from '@/engine/search';
import type { CategoryId } from '@/engine/word';
import { bank } from '@/lib/bank';
import { useEntitlement, usePremium } from './profile';

export type Unlocked = readonly CategoryId[];

export const currentlyUnlocked = () => unlockedCategories(useEntitlement.getState().premium);
export const useUnlocked = () => unlockedCategories(usePremium());

export function lookUp(id: string, unlocked: Unlocked): Entry {
  const word = bank.find(id);
  if (!word) return { status: 'removed', id };
  const { categoryId } = word;
  return unlocked.includes(categoryId)
    ? { status: 'open', id, categoryId, word }
    : { status: 'locked', id, categoryId, word };
}

export const useEntry = (wordId: string) => lookUp(wordId, useUnlocked());

export const playableOf = (wordIds: Iterable<string>, unlocked: Unlocked) =>
  [...wordIds].filter((wordId) => lookUp(wordId, unlocked).status === 'open');
