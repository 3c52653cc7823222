import * as v from 'valibot';
import { decodeRecord, encodeRecord, type StoredRecord } from './record';

/** The part of AsyncStorage that we use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Every record has two keys, and these are the names of the records that live in their second.
 * Several records change at once by filling their idle keys and then rewriting this one list.
 */
export type Slots = ReadonlySet<string>;

export const KEY_PREFIX = 'ossia.';
const SECOND = '.alt';
const SLOTS_KEY = `${KEY_PREFIX}slots`;
const slotsRecord: StoredRecord<string[]> = {
  name: 'slots',
  schema: v.array(v.string()),
  empty: [],
};

export const keyOf = (name: string, slots: Slots) =>
  KEY_PREFIX + name + (slots.has(name) ? SECOND : '');

export const nameOf = (key: string) =>
  key.slice(KEY_PREFIX.length, key.endsWith(SECOND) ? -SECOND.length : undefined);

export function switched(slots: Slots, names: string[]): Slots {
  const next = new Set(slots);
  for (const name of names) if (!next.delete(name)) next.add(name);
  return next;
}

export const ownKeys = async (store: KeyValueStore) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

export async function readSlots(store: KeyValueStore): Promise<Slots> {
  const text = await store.getItem(SLOTS_KEY);
  if (text === null) return new Set();
  const { status, value } = decodeRecord(slotsRecord, text);
  if (status === 'whole') return new Set(value);
  // Idle keys are swept after every switch, so the keys that exist tell what the list said.
  const keys = await ownKeys(store);
  return new Set(keys.map(nameOf).filter((name) => !keys.includes(KEY_PREFIX + name)));
}

export const writeSlots = (store: KeyValueStore, slots: Slots) =>
  store.setItem(SLOTS_KEY, encodeRecord([...slots]));

export async function sweepIdleKeys(store: KeyValueStore, slots: Slots) {
  for (const key of await ownKeys(store)) {
    if (key !== keyOf(nameOf(key), slots)) await store.removeItem(key);
  }
}
