import * as v from 'valibot';
import { ENTITLEMENT_SOURCES } from '@/engine/access';
import { timestamp, type StoredRecord } from './record';

const schema = v.variant('premium', [
  v.object({ premium: v.literal(false) }),
  v.object({
    premium: v.literal(true),
    source: v.picklist(ENTITLEMENT_SOURCES),
    transactionId: v.string(),
    updatedAt: timestamp,
  }),
]);

export type Entitlement = v.InferOutput<typeof schema>;

export const entitlementRecord: StoredRecord<Entitlement> = {
  name: 'entitlement',
  schema,
  empty: { premium: false },
};
