import { tidyTyping, trimPunctuation, withoutAccents } from './text';
import { lemmaOf, type CategoryId, type Word } from './word';

type SearchableFields = Pick<Word, 'synonyms' | 'gloss'>;

/** A word as this player may see it. */
export type Entry =
  | { status: 'open'; id: string; categoryId: CategoryId; word: Word }
  | { status: 'locked'; id: string; categoryId: CategoryId; word: SearchableFields }
  | { status: 'removed'; id: string; categoryId?: undefined };

export interface IndexRow {
  entry: Entry;
  key: string;
  /** Set by `prepareIndexRow`, so that opening the list does not wait for it. */
  meanings?: string;
}

function compare(a: string, b: string) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Entries from A to Z, accents aside. */
export const buildIndex = (entries: readonly Entry[]): IndexRow[] =>
  entries
    .map((entry) => ({ entry, key: withoutAccents(lemmaOf(entry.id)) }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.entry.id, b.entry.id));

function meaningsOf(entry: Entry) {
  if (entry.status === 'removed') return '';
  const { synonyms, gloss } = entry.word;
  return withoutAccents(` ${synonyms.join(', ')}, ${gloss.toLowerCase().replace(/[;(]/g, ', ')},`);
}

/** Returns the searchable synonyms and gloss of `row`, computing them on the first call. */
export const prepareIndexRow = (row: IndexRow) => (row.meanings ??= meaningsOf(row.entry));

/** Lemmas that start with the query come first, then whole synonyms or glosses, then parts of each. */
export function searchIndex(index: readonly IndexRow[], query: string): Entry[] {
  const needle = withoutAccents(tidyTyping(trimPunctuation(query)));
  if (needle === '') return index.map(({ entry }) => entry);
  const [wordStart, wholeWord] = [` ${needle}`, ` ${needle},`];
  const ranks: [Entry[], Entry[], Entry[], Entry[]] = [[], [], [], []];
  for (const row of index) {
    const meanings = prepareIndexRow(row);
    if (row.key.startsWith(needle)) ranks[0].push(row.entry);
    else if (meanings.includes(wholeWord)) ranks[1].push(row.entry);
    else if (row.key.includes(needle)) ranks[2].push(row.entry);
    else if (meanings.includes(wordStart)) ranks[3].push(row.entry);
  }
  return ranks.flat();
}
