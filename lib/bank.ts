import manifest from '@/assets/bank/manifest.json';
import { openBank } from '@/engine/bank';
import type { Deck } from '@/engine/deck';
import { itemAt } from '@/engine/random';
import type { Category, CategoryId, Word } from '@/engine/word';
import { processAcrossFrames } from './scheduling';

// Each file is required inside a function, so that it is parsed only when first needed.
const WORDS: Record<CategoryId, () => Word[]> = {
  adjectives: () => require('@/assets/bank/words/adjectives.json'),
  verbs: () => require('@/assets/bank/words/verbs.json'),
  nouns: () => require('@/assets/bank/words/nouns.json'),
  emotions: () => require('@/assets/bank/words/emotions.json'),
  nature: () => require('@/assets/bank/words/nature.json'),
  science: () => require('@/assets/bank/words/science.json'),
  history: () => require('@/assets/bank/words/history.json'),
  art: () => require('@/assets/bank/words/art.json'),
  literature: () => require('@/assets/bank/words/literature.json'),
  food: () => require('@/assets/bank/words/food.json'),
  body: () => require('@/assets/bank/words/body.json'),
  work: () => require('@/assets/bank/words/work.json'),
  society: () => require('@/assets/bank/words/society.json'),
  travel: () => require('@/assets/bank/words/travel.json'),
};

const EXCLUSIONS: Record<CategoryId, () => number[][]> = {
  adjectives: () => require('@/assets/bank/exclusions/adjectives.json'),
  verbs: () => require('@/assets/bank/exclusions/verbs.json'),
  nouns: () => require('@/assets/bank/exclusions/nouns.json'),
  emotions: () => require('@/assets/bank/exclusions/emotions.json'),
  nature: () => require('@/assets/bank/exclusions/nature.json'),
  science: () => require('@/assets/bank/exclusions/science.json'),
  history: () => require('@/assets/bank/exclusions/history.json'),
  art: () => require('@/assets/bank/exclusions/art.json'),
  literature: () => require('@/assets/bank/exclusions/literature.json'),
  food: () => require('@/assets/bank/exclusions/food.json'),
  body: () => require('@/assets/bank/exclusions/body.json'),
  work: () => require('@/assets/bank/exclusions/work.json'),
  society: () => require('@/assets/bank/exclusions/society.json'),
  travel: () => require('@/assets/bank/exclusions/travel.json'),
};

const DECKS: (() => Deck)[] = [() => require('@/assets/bank/decks/1.json')];

export const BANK_VERSION = manifest.version;
export const CATEGORIES = manifest.categories as Category[];

export const bank = openBank({
  words: (categoryId) => WORDS[categoryId](),
  exclusions: (categoryId) => EXCLUSIONS[categoryId](),
  deck: (version) => itemAt(DECKS, version - 1)(),
});

/** Parses the given categories in the background, so that no question has to wait for one. */
export const prefetchCategories = (categoryIds: readonly CategoryId[]) =>
  processAcrossFrames(categoryIds, (categoryId) => {
    bank.words(categoryId);
    bank.exclusions(categoryId);
  });
