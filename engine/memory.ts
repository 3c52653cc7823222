import { fsrs, Rating } from 'ts-fsrs';
import type { Day } from './days';
import type { Answer } from './round';
import type { WordCounts } from './stats';

/** A tuple, because thousands of these are stored and rewritten after every round. */
export type Trace = [stability: number, difficulty: number, lastDay: Day, dueDay: Day];
export type Memory = Record<string, Trace>;
export type Familiarity = 'unseen' | 'missed' | 'learning' | 'mastered';

/** A word is mastered once the scheduler expects it to last this many days. */
const MASTERED_DAYS = 21;
const LONGEST_INTERVAL = 365;

const scheduler = fsrs({
  request_retention: 0.9,
  maximum_interval: LONGEST_INTERVAL,
  enable_fuzz: false,
});

/** The easier an answer is to guess, the less it proves. */
function ratingOf({ correct, options }: Pick<Answer, 'correct' | 'options'>) {
  if (!correct) return Rating.Again;
  if (options.length === 0) return Rating.Easy;
  return options.length === 2 ? Rating.Hard : Rating.Good;
}

const rounded = (value: number) => Math.max(0.01, Math.round(value * 100) / 100);

export function remember(
  memory: Memory,
  answers: readonly Pick<Answer, 'wordId' | 'correct' | 'options' | 'day'>[],
): Memory {
  const next = { ...memory };
  for (const answer of answers) {
    const trace = next[answer.wordId];
    const elapsed = trace ? Math.max(0, answer.day - trace[2]) : 0;
    const before = trace ? { stability: trace[0], difficulty: trace[1] } : null;
    const { stability, difficulty } = scheduler.next_state(before, elapsed, ratingOf(answer));
    const wait = answer.correct ? scheduler.next_interval(stability, elapsed) : 0;
    next[answer.wordId] = [rounded(stability), rounded(difficulty), answer.day, answer.day + wait];
  }
  return next;
}

export const dueDayOf = ([, , , dueDay]: Trace) => dueDay;

/** Only a miss makes a word due on the day that it was asked. */
export const wasMissed = ([, , lastDay, dueDay]: Trace) => dueDay === lastDay;

export const isDue = (trace: Trace, today: Day) => dueDayOf(trace) <= today;

export const chanceOfRecall = ([stability, , lastDay]: Trace, today: Day) =>
  scheduler.forgetting_curve(Math.max(0, today - lastDay), stability);

/** From 0 to 1, which is mastered. */
export const strengthOf = (trace: Trace | undefined) =>
  !trace || wasMissed(trace) ? 0 : Math.min(1, trace[0] / MASTERED_DAYS);

export function familiarityOf(trace: Trace | undefined): Familiarity {
  if (!trace) return 'unseen';
  if (wasMissed(trace)) return 'missed';
  return strengthOf(trace) === 1 ? 'mastered' : 'learning';
}

export function countWords(memory: Memory, today: Day): WordCounts {
  const traces = Object.values(memory);
  const fallingDue = new Array<number>(LONGEST_INTERVAL + 1).fill(0);
  let mastered = 0;
  for (const trace of traces) {
    if (strengthOf(trace) === 1) mastered++;
    const wait = Math.min(Math.max(0, dueDayOf(trace) - today), LONGEST_INTERVAL);
    fallingDue[wait] = (fallingDue[wait] ?? 0) + 1;
  }
  return { seen: traces.length, mastered, countedOn: today, fallingDue };
}
