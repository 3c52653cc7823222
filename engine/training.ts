import type { Bank } from './bank';
import type { Day } from './days';
import { chanceOfRecall, isDue, wasMissed, type Memory, type Trace } from './memory';
import { itemAt, sample, shuffle, type Random } from './random';
import { accuracy, startingLevel, type Stats } from './stats';
import type { CategoryId, Word } from './word';

export const TRAINING_LENGTH = 15;
const REVIEW_LENGTH = 10;
export const WORDS_TO_REVIEW = 4;
const ATTEMPTS_TO_RANK = 10;
const WEAK_CATEGORIES = 3;
const FROM_WEAK = 11;
const NEW_WORD_SHARE = 0.2;

export interface Learner {
  stats: Stats;
  memory: Memory;
  today: Day;
}

/** Weakest first: by accuracy once a category has enough attempts, then the least played. */
export function weakestCategories(stats: Stats, unlocked: readonly CategoryId[]) {
  const rows = unlocked.map((categoryId) => {
    const { attempts = 0, correct = 0 } = stats.categories[categoryId] ?? {};
    return { categoryId, attempts, accuracy: accuracy(correct, attempts) };
  });
  return [
    ...rows
      .filter((row) => row.attempts >= ATTEMPTS_TO_RANK)
      .sort((a, b) => a.accuracy - b.accuracy),
    ...rows
      .filter((row) => row.attempts < ATTEMPTS_TO_RANK)
      .sort((a, b) => a.attempts - b.attempts),
  ].slice(0, WEAK_CATEGORIES);
}

/** Missed words, then those never asked, then the rest by their chance of being recalled. */
function mostAtRiskFirst(wordIds: string[], { memory, today }: Learner) {
  const safety = (trace: Trace | undefined) => {
    if (!trace) return 0;
    return wasMissed(trace) ? -1 : chanceOfRecall(trace, today);
  };
  return wordIds
    .map((wordId) => ({ wordId, safety: safety(memory[wordId]) }))
    .sort((a, b) => a.safety - b.safety)
    .map(({ wordId }) => wordId);
}

function chooseWords(words: Word[], count: number, learner: Learner, random: Random) {
  const level = startingLevel(learner.stats);
  const piles: Record<'due' | 'fresh' | 'tooHard' | 'resting', string[]> = {
    due: [],
    fresh: [],
    tooHard: [],
    resting: [],
  };
  for (const word of words) {
    const trace = learner.memory[word.id];
    if (trace) piles[isDue(trace, learner.today) ? 'due' : 'resting'].push(word.id);
    else piles[word.level <= level ? 'fresh' : 'tooHard'].push(word.id);
  }
  const due = mostAtRiskFirst(shuffle(piles.due, random), learner);
  const dueRoom = count - Math.max(1, Math.round(count * NEW_WORD_SHARE));
  return [
    ...due.slice(0, dueRoom),
    ...sample(piles.fresh, count, random),
    ...sample(piles.tooHard, count, random),
    ...due.slice(dueRoom),
    ...sample(piles.resting, count, random),
  ].slice(0, count);
}

export function trainingWords(
  learner: Learner,
  unlocked: readonly CategoryId[],
  bank: Bank,
  random: Random,
) {
  return shuffle(
    trainingSplit(learner.stats, unlocked).flatMap(({ categoryIds, count }) =>
      chooseWords(
        categoryIds.flatMap((categoryId) => bank.words(categoryId)),
        count,
        learner,
        random,
      ),
    ),
    random,
  );
}

export function trainingSplit(stats: Stats, unlocked: readonly CategoryId[]) {
  // At least one category must be left to be "the rest".
  const weak = weakestCategories(stats, unlocked)
    .slice(0, unlocked.length - 1)
    .map(({ categoryId }) => categoryId);
  return [
    { categoryIds: weak, count: FROM_WEAK },
    {
      categoryIds: unlocked.filter((id) => !weak.includes(id)),
      count: TRAINING_LENGTH - FROM_WEAK,
    },
  ];
}

/** The saved words most at risk. Fewer than ten go round again, in the same order. */
export function reviewWords(savedIds: string[], learner: Learner, random: Random) {
  const atRisk = mostAtRiskFirst(shuffle(savedIds, random), learner).slice(0, REVIEW_LENGTH);
  const order = shuffle(atRisk, random);
  return Array.from({ length: REVIEW_LENGTH }, (_, index) => itemAt(order, index % order.length));
}
