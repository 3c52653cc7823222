import * as v from 'valibot';
import { MODE_IDS } from '@/engine/modes';
import { ROUND_STATES, type Round, type RoundRecord } from '@/engine/round';
import { CATEGORY_IDS, LEVELS, PARTS_OF_SPEECH, RELATIONS } from '@/engine/word';
import { count, day, shortText, timestamp, type StoredRecord } from './record';

const texts = v.array(shortText);
const asking = {
  wordId: shortText,
  categoryId: v.picklist(CATEGORY_IDS),
  relation: v.picklist(RELATIONS),
  options: texts,
};

const occasion = v.variant('kind', [
  v.object({ kind: v.literal('solo') }),
  v.object({ kind: v.literal('created') }),
  v.object({ kind: v.literal('received'), scoreToBeat: count }),
  v.object({ kind: v.literal('daily'), day }),
  v.object({
    kind: v.literal('match'),
    matchId: v.string(),
    playerId: v.string(),
    scoreToBeat: v.nullable(count),
  }),
]);

const source = v.variant('kind', [
  v.object({ kind: v.literal('ladder'), startLevel: v.picklist(LEVELS) }),
  v.object({ kind: v.literal('list'), wordIds: texts, fromDictionary: v.boolean() }),
  v.object({ kind: v.literal('deck'), bankVersion: count, occasion, replay: v.boolean() }),
]);

const answer = v.object({
  ...asking,
  expected: texts,
  given: v.nullable(shortText),
  correct: v.boolean(),
  points: count,
  msTaken: count,
  day,
});

export const roundRecordSchema = v.object({
  id: shortText,
  mode: v.picklist(MODE_IDS),
  categoryIds: v.array(asking.categoryId),
  seed: count,
  source,
  state: v.picklist(ROUND_STATES),
  startedAt: timestamp,
  endedAt: v.nullable(timestamp),
  score: count,
  correct: count,
  wrong: count,
  livesLeft: v.nullable(count),
  bestStreak: count,
  answers: v.array(answer),
});

const roundSchema = v.object({
  ...roundRecordSchema.entries,
  question: v.object({
    ...asking,
    prompt: shortText,
    pos: v.picklist(PARTS_OF_SPEECH),
    definition: v.nullable(shortText),
    example: v.nullable(shortText),
    answer: shortText,
    accepted: texts,
  }),
  showingFeedback: v.boolean(),
  streak: count,
  playedMs: v.number(),
  runningSince: v.nullable(v.number()),
  askedAtMs: v.number(),
  pausedAt: v.nullable(timestamp),
});

/** One record, so that a single write takes a round from being played to being finished. */
export interface Journal {
  paused: Round | null;
  /** Rounds that are over and not yet known to be in every other record, oldest first. */
  ended: RoundRecord[];
}

export const journalRecord: StoredRecord<Journal> = {
  name: 'journal',
  schema: v.object({ paused: v.nullable(roundSchema), ended: v.array(roundRecordSchema) }),
  empty: { paused: null, ended: [] },
};
