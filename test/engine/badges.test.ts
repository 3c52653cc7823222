import { BADGES } from '@/engine/badges';
import { countRounds } from '@/engine/progress';
import { BADGE_COUNT } from '@/engine/stats';
import { CATEGORY_IDS, FREE_CATEGORY_IDS } from '@/engine/word';
import { bank } from '@/lib/bank';
import {
  createDeckPlan,
  createListPlan,
  createLivesPlan,
  EMPTY_PROGRESS,
  FIRST_DAY,
  playRound,
  RoundDriver,
} from '../support/roundDriver';

const createRounds = (roundCount, playRoundAt) =>
  Array.from({ length: roundCount }, (_, index) => playRoundAt(index));

const getWordIds = (wordCount) =>
  bank
    .words('adjectives')
    .slice(0, wordCount)
    .map(({ id }) => id);

const playCorrectly = (plan, answerCount, options) =>
  playRound(plan, '+'.repeat(answerCount), options);

const typeWords = (wordCount, day) =>
  playCorrectly(createListPlan('hard', getWordIds(wordCount)), wordCount, { day });

function playRelationRounds(relation, roundCount) {
  const plans = createRounds(20, (seed) => createDeckPlan({ seed }));
  const plan = plans.find((each) => new RoundDriver(each).round.question.relation === relation);
  return createRounds(roundCount, () => playCorrectly(plan, 1));
}

/** Each answer comes in the last 3 seconds, so it scores exactly 10 points. */
const playForScore = (mode, score, answerDelayMs) =>
  playCorrectly(createLivesPlan(mode), Math.floor(score / 10), { answerDelayMs });

/** For each rule, plays rounds that bring its measure as close to `value` as possible from below. */
const SCENARIOS = {
  rounds: (value) => createRounds(value, () => playRound(createDeckPlan(), '-')),
  trainingRounds: (value) =>
    createRounds(value, () => playRound(createListPlan('training', getWordIds(1)), '-')),
  reviewRounds: (value) =>
    createRounds(value, () => playRound(createListPlan('review', getWordIds(1)), '-')),
  correct: (value) =>
    createRounds(Math.ceil(value / 50), (index) =>
      playCorrectly(createDeckPlan(), Math.min(50, value - index * 50)),
    ),
  synonyms: (value) => playRelationRounds('synonym', value),
  antonyms: (value) => playRelationRounds('antonym', value),
  answerStreak: (value) => [playRound(createDeckPlan(), `+-${'+'.repeat(value)}-+`)],
  hardStreak: (value) => [playCorrectly(createLivesPlan('hard'), value)],
  easyScore: (value) => [playForScore('easy', value, 29_000)],
  mediumScore: (value) => [playForScore('medium', value, 19_000)],
  sixtyScore: (value) => [playCorrectly(createDeckPlan(), value)],
  dayStreak: (value) => createRounds(value, (index) => typeWords(1, FIRST_DAY + index)),
  dailies: (value) =>
    createRounds(value, (index) =>
      playRound(createDeckPlan({ occasion: { kind: 'daily', day: FIRST_DAY + index } }), '-'),
    ),
  duelsWon: (value) => {
    const plan = createDeckPlan({ occasion: { kind: 'received', scoreToBeat: 1 } });
    const tiedRound = playCorrectly(plan, 1);
    return [tiedRound, ...createRounds(value, () => playCorrectly(plan, 2))];
  },
  categories: (value) =>
    createRounds(value, (index) =>
      playRound(createLivesPlan('hard', { categoryIds: [CATEGORY_IDS[index]] }), '-'),
    ),
  wordsSeen: (value) => [typeWords(value, FIRST_DAY)],
  wordsMastered: (value) => [typeWords(value + 1, FIRST_DAY), typeWords(value, FIRST_DAY + 10)],
  wordsSaved: () => [playRound(createDeckPlan(), '-')],
};

function runScenario(rule, value) {
  const savedWordCount = rule === 'wordsSaved' ? value : 0;
  return countRounds(EMPTY_PROGRESS, SCENARIOS[rule](value), savedWordCount);
}

const unlockedProgressById = Object.fromEntries(
  BADGES.map(({ id, rule, threshold }) => [id, runScenario(rule, threshold)]),
);

test('there are 35 badges with distinct ids', () => {
  expect(new Set(BADGES.map(({ id }) => id)).size).toBe(35);
  expect(BADGE_COUNT).toBe(BADGES.length);
});

test.each([
  ['icon', (badge) => badge.icon],
  ['English title', (badge) => badge.title.en],
  ['Italian title', (badge) => badge.title.it],
  ['English condition', (badge) => badge.condition.en],
  ['Italian condition', (badge) => badge.condition.it],
])('each badge has its own %s', (_description, getValue) => {
  expect(new Set(BADGES.map(getValue).filter(Boolean)).size).toBe(BADGES.length);
});

describe.each(BADGES)('$id', ({ id, rule, threshold }) => {
  test('stays locked just below its threshold', () => {
    expect(runScenario(rule, threshold - 1).stats.total.badges).not.toHaveProperty(id);
  });

  test('unlocks at its threshold', () => {
    expect(unlockedProgressById[id].stats.total.badges).toHaveProperty(id);
  });

  test('keeps its unlock date after a later round', () => {
    const progress = unlockedProgressById[id];
    const laterProgress = countRounds(progress, [typeWords(1, FIRST_DAY + 100)], threshold);
    expect(laterProgress.stats.total.badges[id]).toBe(progress.stats.total.badges[id]);
  });
});

test('only the badge for all 14 categories needs Premium', () => {
  const usesPremiumCategory = ({ id }) =>
    Object.keys(unlockedProgressById[id].stats.total.categories).some(
      (categoryId) => !FREE_CATEGORY_IDS.includes(categoryId),
    );
  expect(BADGES.filter(usesPremiumCategory).map(({ id }) => id)).toEqual(['categories-14']);
});
