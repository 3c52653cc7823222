import * as v from 'valibot';
import { BOARD_IDS } from '@/engine/modes';
import { count, type StoredRecord } from './record';

const schema = v.object({
  /** A board keeps a player's best, so one score for each is enough. */
  scores: v.record(v.picklist(BOARD_IDS), count),
  turns: v.array(v.object({ matchId: v.string(), playerId: v.string(), score: count })),
});

/** What the game network has yet to accept. */
export type Outbox = v.InferOutput<typeof schema>;

export const outboxRecord: StoredRecord<Outbox> = {
  name: 'outbox',
  schema,
  empty: { scores: {}, turns: [] },
};
