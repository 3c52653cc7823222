import type { Day } from './days';
import { MODES, type BoardId, type Mode } from './modes';
import type { Question } from './question';
import type { CategoryId, Level, Relation } from './word';

export const ROUND_STATES = ['running', 'paused', 'finished', 'abandoned'] as const;

/** `monotonic` times questions; `wall` dates records and the time spent away. */
export interface Instant {
  monotonic: number;
  wall: number;
  day: Day;
}

/** Why a 60-second round is being played. */
export type Occasion =
  | { kind: 'solo' }
  | { kind: 'created' }
  | { kind: 'received'; scoreToBeat: number }
  | { kind: 'daily'; day: Day }
  | { kind: 'match'; matchId: string; playerId: string; scoreToBeat: number | null };

export interface DeckSource {
  kind: 'deck';
  bankVersion: number;
  occasion: Occasion;
  replay: boolean;
}

export type QuestionSource =
  | { kind: 'ladder'; startLevel: Level }
  | { kind: 'list'; wordIds: string[]; fromDictionary: boolean }
  | DeckSource;

export interface RoundPlan {
  mode: Mode;
  categoryIds: CategoryId[];
  seed: number;
  source: QuestionSource;
}

export interface Answer {
  wordId: string;
  categoryId: CategoryId;
  relation: Relation;
  options: string[];
  /** The answer shown to the player comes first. */
  expected: string[];
  /** Null when the time ran out. */
  given: string | null;
  correct: boolean;
  points: number;
  msTaken: number;
  day: Day;
}

/** What is kept of a round once it is over. */
export interface RoundRecord extends RoundPlan {
  id: string;
  state: (typeof ROUND_STATES)[number];
  startedAt: number;
  endedAt: number | null;
  score: number;
  correct: number;
  wrong: number;
  livesLeft: number | null;
  bestStreak: number;
  answers: Answer[];
}

export interface Round extends RoundRecord {
  question: Question;
  /** The question has its answer, and waits for Continue. */
  showingFeedback: boolean;
  streak: number;
  /** Play time up to `runningSince`, which is null while the clock is stopped. */
  playedMs: number;
  runningSince: number | null;
  /** Play time at which the question appeared. */
  askedAtMs: number;
  pausedAt: number | null;
}

export const isOver = ({ state }: RoundRecord) => state === 'finished' || state === 'abandoned';

export const lastAnswer = ({ answers }: RoundRecord): Answer | undefined =>
  answers[answers.length - 1];

export const questionNumber = (round: Round) =>
  round.answers.length + (round.showingFeedback ? 0 : 1);

export const playTime = ({ playedMs, runningSince }: Round, monotonic: number) =>
  playedMs + (runningSince === null ? 0 : monotonic - runningSince);

export function timeLeft(round: Round, monotonic: number) {
  const { clock, seconds } = MODES[round.mode];
  const used = playTime(round, monotonic) - (clock === 'question' ? round.askedAtMs : 0);
  return Math.max(0, seconds * 1000 - used);
}

export const deckSourceOf = ({ source }: RoundPlan) => (source.kind === 'deck' ? source : null);

export function scoreToBeat(round: RoundPlan) {
  const occasion = deckSourceOf(round)?.occasion;
  return occasion && 'scoreToBeat' in occasion ? occasion.scoreToBeat : null;
}

/** A match turn always counts for its match, even on a seed that this device has seen. */
export function isReplayedCode(round: RoundPlan) {
  const source = deckSourceOf(round);
  return source !== null && source.replay && source.occasion.kind !== 'match';
}

/** A replay counts for no leaderboard and no best score. */
export const boardOf = (round: RoundPlan): BoardId | null =>
  deckSourceOf(round)?.replay ? null : MODES[round.mode].board;

export function recordOf(round: Round): RoundRecord {
  const {
    question,
    showingFeedback,
    streak,
    playedMs,
    runningSince,
    askedAtMs,
    pausedAt,
    ...record
  } = round;
  return record;
}

/** The rounds that follow `lastId`, or all of them when it is not among them. */
export const roundsAfter = (rounds: readonly RoundRecord[], lastId: string | null | undefined) =>
  rounds.slice(rounds.findIndex(({ id }) => id === lastId) + 1);
