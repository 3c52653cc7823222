import type { Day, DayRun } from './days';
import type { BoardId, Mode } from './modes';
import type { CategoryId, Level, Relation } from './word';

export interface CategoryStat {
  attempts: number;
  correct: number;
  lastPlayed: number;
}

/** A digest of word memory, small enough for Home to load. */
export interface WordCounts {
  seen: number;
  mastered: number;
  countedOn: Day;
  /** How many words fall due on each day, from `countedOn` onwards. */
  fallingDue: number[];
}

export interface DailyResult {
  day: Day;
  code: string;
  /** Right or wrong, answer by answer. */
  marks: boolean[];
}

/** Running totals over every finished round. Their size does not grow with play. */
export interface Stats {
  rounds: Partial<Record<Mode, number>>;
  bestStreaks: Partial<Record<Mode, number>>;
  bestScores: Partial<Record<BoardId, number>>;
  categories: Partial<Record<CategoryId, CategoryStat>>;
  correctByRelation: Record<Relation, number>;
  recentMarks: boolean[];
  dayRun: DayRun;
  longestDayRun: number;
  duelsWon: number;
  dailiesPlayed: number;
  lastDaily: DailyResult | null;
  words: WordCounts;
  /** When each earned badge was unlocked, by badge id. */
  badges: Record<string, number>;
}

export const EMPTY_STATS: Stats = {
  rounds: {},
  bestStreaks: {},
  bestScores: {},
  categories: {},
  correctByRelation: { synonym: 0, antonym: 0 },
  recentMarks: [],
  dayRun: { lastDay: 0, length: 0 },
  longestDayRun: 0,
  duelsWon: 0,
  dailiesPlayed: 0,
  lastDaily: null,
  words: { seen: 0, mastered: 0, countedOn: 0, fallingDue: [] },
  badges: {},
};

/** Kept apart from the definitions, which Home does not load. */
export const BADGE_COUNT = 35;

const MARKS_TO_JUDGE_LEVEL = 15;
const MASTERY_GOALS = [10, 25, 50, 100, 250, 500];

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const accuracy = (correct: number, attempts: number) =>
  attempts === 0 ? 0 : correct / attempts;

export const accuracyPercent = (correct: number, attempts: number) =>
  `${Math.round(accuracy(correct, attempts) * 100)}%`;

export const totalRounds = (stats: Stats) => sum(Object.values(stats.rounds));

export const totalCorrect = (stats: Stats) => sum(Object.values(stats.correctByRelation));

export const totalAnswers = (stats: Stats) =>
  sum(Object.values(stats.categories).map(({ attempts }) => attempts));

export const wordsDue = ({ fallingDue, countedOn }: WordCounts, today: Day) =>
  sum(fallingDue.slice(0, Math.max(0, today - countedOn) + 1));

export const nextMasteryGoal = (mastered: number) =>
  MASTERY_GOALS.find((goal) => goal > mastered) ?? (Math.floor(mastered / 500) + 1) * 500;

export function startingLevel({ recentMarks }: Stats): Level {
  const recent = accuracy(recentMarks.filter(Boolean).length, recentMarks.length);
  if (recentMarks.length < MARKS_TO_JUDGE_LEVEL || recent < 0.75) return 1;
  return recent < 0.9 ? 2 : 3;
}
