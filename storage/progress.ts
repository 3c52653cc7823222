import * as v from 'valibot';
import type { AnswersByDay } from '@/engine/days';
import type { Memory } from '@/engine/memory';
import { BOARD_IDS, MODE_IDS } from '@/engine/modes';
import type { Tally } from '@/engine/progress';
import { EMPTY_STATS, type Stats } from '@/engine/stats';
import { CATEGORY_IDS } from '@/engine/word';
import { count, day, shortText, timestamp, type StoredRecord } from './record';

export const statsSchema: v.GenericSchema<unknown, Stats> = v.object({
  rounds: v.record(v.picklist(MODE_IDS), count),
  bestStreaks: v.record(v.picklist(MODE_IDS), count),
  bestScores: v.record(v.picklist(BOARD_IDS), count),
  categories: v.record(
    v.picklist(CATEGORY_IDS),
    v.object({ attempts: count, correct: count, lastPlayed: timestamp }),
  ),
  correctByRelation: v.object({ synonym: count, antonym: count }),
  recentMarks: v.array(v.boolean()),
  dayRun: v.object({ lastDay: day, length: count }),
  longestDayRun: count,
  duelsWon: count,
  dailiesPlayed: count,
  lastDaily: v.nullable(v.object({ day, code: shortText, marks: v.array(v.boolean()) })),
  words: v.object({ seen: count, mastered: count, countedOn: day, fallingDue: v.array(count) }),
  badges: v.record(shortText, timestamp),
});

export const daysSchema: v.GenericSchema<unknown, AnswersByDay> = v.record(
  v.pipe(v.string(), v.regex(/^-?\d+$/)),
  count,
);

const stability = v.pipe(v.number(), v.minValue(0.01), v.maxValue(36_500));
const difficulty = v.pipe(v.number(), v.minValue(1), v.maxValue(10));
export const memorySchema: v.GenericSchema<unknown, Memory> = v.record(
  shortText,
  v.tuple([stability, difficulty, day, day]),
);

const tallyRecord = <T>(
  name: string,
  total: v.GenericSchema<unknown, T>,
  empty: T,
): StoredRecord<Tally<T>> => ({
  name,
  schema: v.object({ lastRoundId: v.nullable(v.string()), total }) as v.GenericSchema<
    unknown,
    Tally<T>
  >,
  empty: { lastRoundId: null, total: empty },
});

export const statsRecord = tallyRecord('stats', statsSchema, EMPTY_STATS);
export const daysRecord = tallyRecord('days', daysSchema, {});
export const memoryRecord = tallyRecord('memory', memorySchema, {});
