import { unlockBadges } from './badges';
import { encodeChallenge } from './challengeCode';
import { countDays, runAround, type AnswersByDay } from './days';
import { countWords, remember, type Memory } from './memory';
import {
  boardOf,
  deckSourceOf,
  lastAnswer,
  roundsAfter,
  scoreToBeat,
  type Answer,
  type RoundRecord,
} from './round';
import type { Stats } from './stats';

const RECENT_MARKS = 40;

/** A running total that knows the last round in it, so that counting is safe to repeat. */
export interface Tally<T> {
  lastRoundId: string | null;
  total: T;
}

export interface Progress {
  memory: Tally<Memory>;
  days: Tally<AnswersByDay>;
  stats: Tally<Stats>;
}

export function addAnswers(
  stats: Stats,
  answers: Pick<Answer, 'categoryId' | 'relation' | 'correct'>[],
  playedAt: number,
): Stats {
  const categories = { ...stats.categories };
  const correctByRelation = { ...stats.correctByRelation };
  for (const { categoryId, relation, correct } of answers) {
    categories[categoryId] = {
      attempts: (categories[categoryId]?.attempts ?? 0) + 1,
      correct: (categories[categoryId]?.correct ?? 0) + Number(correct),
      lastPlayed: playedAt,
    };
    correctByRelation[relation] += Number(correct);
  }
  const marks = [...stats.recentMarks, ...answers.map(({ correct }) => correct)];
  return { ...stats, categories, correctByRelation, recentMarks: marks.slice(-RECENT_MARKS) };
}

function addResult(stats: Stats, round: RoundRecord): Stats {
  const { rounds, bestStreaks, bestScores } = stats;
  const { mode, score } = round;
  const board = boardOf(round);
  const wonDuel = board !== null && score > (scoreToBeat(round) ?? Infinity);
  return {
    ...stats,
    rounds: { ...rounds, [mode]: (rounds[mode] ?? 0) + 1 },
    bestStreaks: { ...bestStreaks, [mode]: Math.max(bestStreaks[mode] ?? 0, round.bestStreak) },
    bestScores: board
      ? { ...bestScores, [board]: Math.max(bestScores[board] ?? 0, score) }
      : bestScores,
    duelsWon: stats.duelsWon + Number(wonDuel),
  };
}

function addDaily(stats: Stats, round: RoundRecord): Stats {
  const source = deckSourceOf(round);
  if (source?.occasion.kind !== 'daily' || source.occasion.day === stats.lastDaily?.day)
    return stats;
  return {
    ...stats,
    dailiesPlayed: stats.dailiesPlayed + 1,
    lastDaily: {
      day: source.occasion.day,
      code: encodeChallenge({
        seed: round.seed,
        bankVersion: source.bankVersion,
        creatorScore: round.score,
      }),
      marks: round.answers.map(({ correct }) => correct),
    },
  };
}

function catchUp<T>(
  tally: Tally<T>,
  rounds: readonly RoundRecord[],
  add: (total: T, round: RoundRecord) => T,
) {
  return roundsAfter(rounds, tally.lastRoundId).reduce<Tally<T>>(
    ({ total }, round) => ({ lastRoundId: round.id, total: add(total, round) }),
    tally,
  );
}

/** Adds to each tally those of the finished `rounds`, oldest first, that it does not hold yet. */
export function countRounds(
  progress: Progress,
  rounds: readonly RoundRecord[],
  savedWords: number,
): Progress {
  const memory = catchUp(progress.memory, rounds, (total, round) => remember(total, round.answers));
  const days = catchUp(progress.days, rounds, (total, round) => countDays(total, round.answers));
  const stats = catchUp(progress.stats, rounds, (total, round) => {
    let next = addDaily(addResult(addAnswers(total, round.answers, round.startedAt), round), round);
    const day = lastAnswer(round)?.day;
    if (day !== undefined) {
      const dayRun = runAround(days.total, day);
      const longestDayRun = Math.max(next.longestDayRun, dayRun.length);
      next = { ...next, dayRun, longestDayRun, words: countWords(memory.total, day) };
    }
    return unlockBadges(next, savedWords, round.endedAt ?? round.startedAt);
  });
  return { memory, days, stats };
}
