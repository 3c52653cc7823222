import { openBank } from '@/engine/bank';
import { createExclusionFinder } from '@/engine/exclusions';
import { wordIdOf, type Word } from '@/engine/word';

/** Returns an adjective that is unrelated to every other word unless `overrides` links them. */
export function createWord(lemma: string, overrides: Partial<Word> = {}): Word {
  return {
    id: wordIdOf(lemma, overrides.pos ?? 'adj'),
    lemma,
    categoryId: 'adjectives',
    pos: 'adj',
    level: 1,
    field: `field-${lemma}`,
    definition: 'Una definizione.',
    gloss: 'a gloss',
    example: 'Una frase.',
    synonyms: [`sin${lemma}`],
    coreSynonyms: 1,
    antonyms: [],
    coreAntonyms: overrides.antonyms ? 1 : 0,
    addedInVersion: 1,
    ...overrides,
  };
}

export function createUnrelatedWords(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) =>
    createWord(`parola${index}`, { level: (index % 3) + 1 }),
  );
}

export function createBank(words: Word[], decks = []) {
  const findExclusions = createExclusionFinder(words);
  const getWords = (categoryId) => words.filter((word) => word.categoryId === categoryId);
  return openBank({
    words: getWords,
    exclusions: (categoryId) => findExclusions(getWords(categoryId)),
    deck: (version) => decks[version - 1],
  });
}
