import * as v from 'valibot';
import { NOTE_LIMIT, noteLength } from '@/engine/note';
import { hashText, itemAt } from '@/engine/random';
import { count, shortText, timestamp, type StoredRecord } from './record';

/** The whole bank with full notes would not fit under one key on Android. */
const SHARDS = 16;

export const savedWordSchema = v.object({
  wordId: shortText,
  savedAt: timestamp,
  note: v.pipe(
    v.string(),
    v.check((note) => note.length <= NOTE_LIMIT || noteLength(note) <= NOTE_LIMIT),
  ),
  reviewCorrect: count,
  reviewWrong: count,
  /** The last review round in the two counts, so that counting is safe to repeat. */
  lastRoundId: v.optional(shortText),
});

export type SavedWord = v.InferOutput<typeof savedWordSchema>;

export const shardRecords = Array.from(
  { length: SHARDS },
  (_, index): StoredRecord<SavedWord[]> => ({
    name: `words.${index}`,
    schema: v.array(savedWordSchema),
    empty: [],
    salvage: (data) =>
      Array.isArray(data) ? data.filter((word) => v.is(savedWordSchema, word)) : [],
  }),
);

export const shardOf = (wordId: string) => itemAt(shardRecords, hashText(wordId) % SHARDS);

export const wordsIn = (shard: StoredRecord<SavedWord[]>, words: Iterable<SavedWord>) =>
  [...words].filter(({ wordId }) => shardOf(wordId) === shard);
