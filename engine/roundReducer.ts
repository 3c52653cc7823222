import type { Bank } from './bank';
import { matchAnswer } from './matching';
import { MODES, pointsFor } from './modes';
import { nextQuestion } from './questionSource';
import {
  isOver,
  playTime,
  questionNumber,
  timeLeft,
  type Answer,
  type Instant,
  type Round,
  type RoundPlan,
} from './round';

const ABANDON_AFTER_MS = 10 * 60_000;
export const DOUBLE_TAP_MS = 250;
export const LONGEST_ANSWER = 60;

export type RoundEvent =
  /** Names its question, so that a late or repeated tap cannot answer the next one. */
  | { type: 'answer'; questionNumber: number; given: string }
  /** `checkClock` applies whatever the passing of time has brought: a timeout, or abandonment. */
  | { type: 'checkClock' | 'continue' | 'pause' | 'resume' | 'leave' };

export function beginRound(id: string, plan: RoundPlan, now: Instant, bank: Bank): Round {
  const question = nextQuestion(plan, [], bank);
  if (!question) throw new Error('A round needs at least one word');
  return {
    ...plan,
    id,
    state: 'running',
    startedAt: now.wall,
    endedAt: null,
    score: 0,
    correct: 0,
    wrong: 0,
    livesLeft: MODES[plan.mode].lives,
    streak: 0,
    bestStreak: 0,
    answers: [],
    question,
    showingFeedback: false,
    playedMs: 0,
    runningSince: now.monotonic,
    askedAtMs: 0,
    pausedAt: null,
  };
}

const stopClock = (round: Round, now: Instant): Round => ({
  ...round,
  playedMs: playTime(round, now.monotonic),
  runningSince: null,
});

const close = (round: Round, state: 'finished' | 'abandoned', now: Instant): Round => ({
  ...stopClock(round, now),
  state,
  endedAt: now.wall,
});

export const pauseRound = (round: Round, now: Instant): Round =>
  round.state === 'running'
    ? { ...stopClock(round, now), state: 'paused', pausedAt: now.wall }
    : round;

/** A round with lives has no end of its own, so leaving it keeps the score. */
export const leavingKeepsScore = (round: Round) =>
  round.livesLeft !== null && round.answers.length > 0;

/** Whether the round has been paused for too long to go on, as of `wall`. */
export const hasLapsed = ({ pausedAt, endedAt }: Round, wall = endedAt ?? 0) =>
  pausedAt !== null && wall - pausedAt >= ABANDON_AFTER_MS;

function advance(round: Round, now: Instant, bank: Bank): Round {
  const question = nextQuestion(
    round,
    round.answers.map(({ wordId }) => wordId),
    bank,
  );
  if (!question) return close(round, 'finished', now);
  return { ...round, question, askedAtMs: round.playedMs, runningSince: now.monotonic };
}

function settle(
  round: Round,
  given: string | null,
  correct: boolean,
  now: Instant,
  bank: Bank,
): Round {
  const { wordId, categoryId, relation, options, answer: shown, accepted } = round.question;
  const { clock, seconds } = MODES[round.mode];
  const answer: Answer = {
    wordId,
    categoryId,
    relation,
    options,
    expected: options.length > 0 ? [shown] : [...new Set([shown, ...accepted])],
    given,
    correct,
    points: correct ? pointsFor(round.mode, timeLeft(round, now.monotonic)) : 0,
    msTaken: Math.min(Math.round(playTime(round, now.monotonic) - round.askedAtMs), seconds * 1000),
    day: now.day,
  };
  const streak = correct ? round.streak + 1 : 0;
  const next: Round = {
    ...stopClock(round, now),
    answers: [...round.answers, answer],
    score: round.score + answer.points,
    correct: round.correct + (correct ? 1 : 0),
    wrong: round.wrong + (correct ? 0 : 1),
    livesLeft: round.livesLeft === null || correct ? round.livesLeft : round.livesLeft - 1,
    streak,
    bestStreak: Math.max(round.bestStreak, streak),
    showingFeedback: clock === 'question',
  };
  if (clock === 'round') return advance(next, now, bank);
  const wasLast =
    round.source.kind === 'list' && next.answers.length === round.source.wordIds.length;
  return wasLast || next.livesLeft === 0 ? close(next, 'finished', now) : next;
}

function takeAnswer(round: Round, given: string, now: Instant, bank: Bank): Round {
  const { options, answer, accepted } = round.question;
  if (options.length === 0) {
    const { verdict } = matchAnswer(given, accepted);
    if (verdict === 'empty') return round;
    return settle(round, given.trim().slice(0, LONGEST_ANSWER), verdict === 'correct', now, bank);
  }
  const isSecondTap =
    MODES[round.mode].clock === 'round' &&
    round.answers.length > 0 &&
    playTime(round, now.monotonic) - round.askedAtMs < DOUBLE_TAP_MS;
  if (isSecondTap || !options.includes(given)) return round;
  return settle(round, given, given === answer, now, bank);
}

function applyTime(round: Round, now: Instant, bank: Bank): Round {
  if (hasLapsed(round, now.wall)) return close(round, 'abandoned', now);
  if (round.runningSince === null || timeLeft(round, now.monotonic) > 0) return round;
  return MODES[round.mode].clock === 'round'
    ? close(round, 'finished', now)
    : settle(round, null, false, now, bank);
}

/** Returns the same object when the event changes nothing. */
export function reduceRound(before: Round, event: RoundEvent, now: Instant, bank: Bank): Round {
  const round = isOver(before) ? before : applyTime(before, now, bank);
  switch (event.type) {
    case 'answer': {
      const isOpen = round.state === 'running' && !round.showingFeedback;
      const isCurrent = event.questionNumber === questionNumber(round);
      return isOpen && isCurrent ? takeAnswer(round, event.given, now, bank) : round;
    }
    case 'continue': {
      if (!before.showingFeedback || round.pausedAt !== null) return round;
      const cleared = { ...round, showingFeedback: false };
      return isOver(round) ? cleared : advance(cleared, now, bank);
    }
    case 'pause':
      return pauseRound(round, now);
    case 'resume': {
      if (round.state !== 'paused') return round;
      const runningSince = round.showingFeedback ? null : now.monotonic;
      return { ...round, state: 'running', pausedAt: null, runningSince };
    }
    case 'leave': {
      if (isOver(round)) return round;
      const state = leavingKeepsScore(round) ? 'finished' : 'abandoned';
      return { ...close(round, state, now), showingFeedback: false };
    }
    case 'checkClock':
      return round;
  }
}
