import { DAY_MS } from '@/engine/days';
import { questionNumber, recordOf, timeLeft, type RoundPlan } from '@/engine/round';
import { beginRound, reduceRound } from '@/engine/roundReducer';
import { EMPTY_STATS } from '@/engine/stats';
import { FREE_CATEGORY_IDS } from '@/engine/word';
import { bank as bundledBank } from '@/lib/bank';

/** 1 January 2027. */
export const FIRST_DAY = 20_819;

export const EMPTY_PROGRESS = {
  memory: { lastRoundId: null, total: {} },
  days: { lastRoundId: null, total: {} },
  stats: { lastRoundId: null, total: EMPTY_STATS },
};

export const createLivesPlan = (mode, overrides = {}): RoundPlan => ({
  mode,
  categoryIds: ['adjectives'],
  seed: 1,
  source: { kind: 'ladder', startLevel: 1 },
  ...overrides,
});

export const createListPlan = (mode, wordIds: string[]) =>
  createLivesPlan(mode, { source: { kind: 'list', wordIds, fromDictionary: false } });

export function createDeckPlan({
  occasion = { kind: 'solo' },
  seed = 2000,
  bankVersion = 1,
  replay = false,
} = {}): RoundPlan {
  return {
    mode: occasion.kind === 'solo' ? 'sixty' : 'challenge',
    categoryIds: [...FREE_CATEGORY_IDS],
    seed,
    source: { kind: 'deck', bankVersion, occasion, replay },
  };
}

export function chooseAnswer({ answer, options }, isCorrect: boolean) {
  return isCorrect ? answer : (options.find((option) => option !== answer) ?? 'zzz');
}

let roundCount = 0;

/** Runs one round through the reducer on a simulated clock. */
export class RoundDriver {
  constructor(plan: RoundPlan, { bank = bundledBank, day = FIRST_DAY } = {}) {
    this.bank = bank;
    this.now = { monotonic: 0, wall: day * DAY_MS, day };
    this.round = beginRound(`round-${++roundCount}`, plan, this.now, bank);
  }

  getTimeLeftMs() {
    return timeLeft(this.round, this.now.monotonic);
  }

  advanceClocks(durationMs: number) {
    this.now.monotonic += durationMs;
    this.now.wall += durationMs;
  }

  /** The monotonic clock does not run while a phone sleeps, and ignores a change of system time. */
  advanceWallClock(durationMs: number) {
    this.now.wall += durationMs;
  }

  dispatch(type: string, payload = {}) {
    this.round = reduceRound(this.round, { type, ...payload }, this.now, this.bank);
  }

  submitAnswer(given: string) {
    this.dispatch('answer', { questionNumber: questionNumber(this.round), given });
  }

  answerQuestion(isCorrect: boolean) {
    this.submitAnswer(chooseAnswer(this.round.question, isCorrect));
  }

  /** `pattern` has a + for each correct answer and a - for each wrong one. */
  answerQuestions(pattern: string, answerDelayMs = 1000) {
    for (const symbol of pattern) {
      this.advanceClocks(answerDelayMs);
      this.answerQuestion(symbol === '+');
      this.dispatch('continue');
    }
  }
}

/** Answers `pattern`, ends the round if it is still running, and returns its record. */
export function playRound(plan: RoundPlan, pattern: string, { answerDelayMs, ...options } = {}) {
  const driver = new RoundDriver(plan, options);
  driver.answerQuestions(pattern, answerDelayMs);
  if (plan.source.kind === 'deck') driver.advanceClocks(60_000);
  driver.dispatch('leave');
  return recordOf(driver.round);
}
