import * as fc from 'fast-check';
import { dayStreak, recentDays } from '@/engine/days';
import { countRounds } from '@/engine/progress';
import { EMPTY_STATS, startingLevel } from '@/engine/stats';
import { historyArbitrary } from '../support/historyArbitrary';
import {
  createDeckPlan,
  createLivesPlan,
  EMPTY_PROGRESS,
  FIRST_DAY,
  playRound,
} from '../support/roundDriver';

const countProgress = (rounds) => countRounds(EMPTY_PROGRESS, rounds, 0);

function countBy(items, getKey) {
  const counts = {};
  for (const item of items) counts[getKey(item)] = (counts[getKey(item)] ?? 0) + 1;
  return counts;
}

function playOnDays(dayOffsets) {
  return countProgress(
    dayOffsets.map((offset) =>
      playRound(createLivesPlan('hard'), '+', { day: FIRST_DAY + offset }),
    ),
  );
}

describe('for any history', () => {
  const samples = fc.sample(historyArbitrary, 40).map((rounds) => ({
    rounds,
    answers: rounds.flatMap((round) => round.answers),
    progress: countProgress(rounds),
  }));

  test('category totals equal a recount of the answers', () => {
    for (const { answers, progress } of samples) {
      const attemptCounts = countBy(answers, (answer) => answer.categoryId);
      const correctAnswers = answers.filter((answer) => answer.correct);
      const correctCounts = countBy(correctAnswers, (answer) => answer.categoryId);
      const expectedEntries = Object.entries(attemptCounts).map(([categoryId, attempts]) => [
        categoryId,
        { attempts, correct: correctCounts[categoryId] ?? 0, lastPlayed: expect.any(Number) },
      ]);
      expect(progress.stats.total.categories).toEqual(Object.fromEntries(expectedEntries));
    }
  });

  test('day totals equal a recount of the answers', () => {
    for (const { answers, progress } of samples)
      expect(progress.days.total).toEqual(countBy(answers, (answer) => answer.day));
  });

  test('mode totals equal a recount of the rounds', () => {
    for (const { rounds, progress } of samples)
      expect(progress.stats.total.rounds).toEqual(countBy(rounds, (round) => round.mode));
  });

  test('each best score is the maximum over the rounds of its mode', () => {
    for (const { rounds, progress } of samples) {
      const expectedScores = {};
      for (const { mode, score } of rounds)
        expectedScores[mode] = Math.max(expectedScores[mode] ?? 0, score);
      expect(progress.stats.total.bestScores).toEqual(expectedScores);
    }
  });

  test('the count of seen words equals the number of distinct words answered', () => {
    for (const { answers, progress } of samples) {
      const wordIds = new Set(answers.map((answer) => answer.wordId));
      expect(progress.stats.total.words.seen).toBe(wordIds.size);
    }
  });

  test('counting the same rounds again changes nothing', () => {
    for (const { rounds, progress } of samples)
      expect(countRounds(progress, rounds, 0)).toEqual(progress);
  });
});

test('a replay sets no best score', () => {
  const { stats } = countProgress([playRound(createDeckPlan({ replay: true }), '+++')]);
  expect(stats.total.bestScores).toEqual({});
});

test.each([
  ['counts consecutive days', [0, 1, 2], 2, 3],
  ['holds until the end of the next day', [0, 1], 2, 2],
  ['is 0 after a day without play', [0, 1], 3, 0],
  ['restarts after a gap', [0, 1, 3], 3, 1],
  ['holds when travel moves the date back', [0, 1, 0], 0, 2],
])('the day streak %s', (_description, dayOffsets, todayOffset, expectedStreak) => {
  const { dayRun } = playOnDays(dayOffsets).stats.total;
  expect(dayStreak(dayRun, FIRST_DAY + todayOffset)).toBe(expectedStreak);
});

test('the chart includes tomorrow when travel has moved the date back', () => {
  expect(recentDays(playOnDays([0, 1]).days.total, FIRST_DAY).slice(-2)).toEqual([
    { day: FIRST_DAY, answers: 1 },
    { day: FIRST_DAY + 1, answers: 1 },
  ]);
});

test.each([
  [14, 0, 1],
  [14, 6, 1],
  [15, 5, 2],
  [18, 2, 3],
])('%i correct and %i wrong answers start at level %i', (correctCount, wrongCount, level) => {
  const recentMarks = [...Array(correctCount).fill(true), ...Array(wrongCount).fill(false)];
  expect(startingLevel({ ...EMPTY_STATS, recentMarks })).toBe(level);
});
