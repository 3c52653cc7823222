import type { Bank } from './bank';
import { askAbout, type Question } from './question';
import { createRandom, hashText, itemAt, sample, shuffle } from './random';
import {
  FREE_CATEGORY_IDS,
  LEVELS,
  wordIdOf,
  type CategoryId,
  type Level,
  type PartOfSpeech,
  type Relation,
  type Word,
} from './word';

export type Card = [
  prompt: string,
  pos: PartOfSpeech,
  categoryId: CategoryId,
  relation: Relation,
  answer: string,
  ...distractors: string[],
];

/** One pile of finished questions for each level. A released deck never changes. */
export type Deck = Card[][];

/** The same for every seed, so that scores compare. Shared codes depend on it. */
const LEVEL_PATTERN: Level[] = [1, 1, 2, 1, 2, 3, 1, 2, 3, 2];

function cardFor(word: Word, bank: Bank): Card {
  const { relation, answer, options } = askAbout(word, 4, bank, createRandom(hashText(word.id)));
  const distractors = options.filter((option) => option !== answer);
  return [word.lemma, word.pos, word.categoryId, relation, answer, ...distractors];
}

export function buildDeck(bank: Bank): Deck {
  const words = FREE_CATEGORY_IDS.flatMap((categoryId) => bank.words(categoryId));
  return LEVELS.map((level) =>
    words.filter((word) => word.level === level).map((word) => cardFor(word, bank)),
  );
}

/** Question `index` of a seed's round, by integer arithmetic alone: the same on every device. */
export function dealQuestion(deck: Deck, seed: number, index: number): Question {
  const levelAt = (position: number) => itemAt(LEVEL_PATTERN, position % LEVEL_PATTERN.length);
  const level = levelAt(index);
  const pile = itemAt(deck, level - 1);
  let dealt = 0;
  for (let earlier = 0; earlier < index; earlier++) if (levelAt(earlier) === level) dealt++;
  dealt %= pile.length;

  const card = itemAt(sample(pile, dealt + 1, createRandom(seed, -level)), dealt);
  const [prompt, pos, categoryId, relation, answer, ...distractors] = card;
  return {
    wordId: wordIdOf(prompt, pos),
    prompt,
    pos,
    categoryId,
    relation,
    definition: null,
    example: null,
    options: shuffle([answer, ...distractors], createRandom(seed, index)),
    answer,
    accepted: [answer],
  };
}
