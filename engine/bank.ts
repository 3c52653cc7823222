import type { Deck } from './deck';
import { CATEGORY_IDS, type CategoryId, type Word } from './word';

/** How the bank's files are read. Each is asked for only when a rule needs it. */
export interface BankFiles {
  words(categoryId: CategoryId): readonly Word[];
  exclusions(categoryId: CategoryId): readonly (readonly number[])[];
  deck(bankVersion: number): Deck;
}

export interface Bank extends BankFiles {
  /** Undefined for a word that an update has removed. */
  find(wordId: string): Word | undefined;
}

export function openBank(files: BankFiles): Bank {
  const byId = new Map<string, Word>();
  const unread: CategoryId[] = [...CATEGORY_IDS];
  return {
    ...files,
    find(wordId) {
      while (!byId.has(wordId)) {
        const categoryId = unread.shift();
        if (!categoryId) break;
        for (const word of files.words(categoryId)) byId.set(word.id, word);
      }
      return byId.get(wordId);
    },
  };
}
