import * as v from 'valibot';
import { LISTED_KINDS, type ChallengeLog } from '@/engine/challenges';
import { count, timestamp, type StoredRecord } from './record';

export const challengesRecord: StoredRecord<ChallengeLog> = {
  name: 'challenges',
  schema: v.object({
    started: v.array(v.tuple([count, count, v.nullable(count)])),
    played: v.array(
      v.object({
        code: v.pipe(v.string(), v.length(6)),
        kind: v.picklist(LISTED_KINDS),
        seed: count,
        bankVersion: count,
        creatorScore: count,
        createdAt: timestamp,
        myScore: count,
      }),
    ),
  }),
  empty: { started: [], played: [] },
};
