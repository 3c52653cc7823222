import { decodeRecord, encodeRecord, type StoredRecord } from './record';
import {
  KEY_PREFIX,
  keyOf,
  nameOf,
  ownKeys,
  readSlots,
  sweepIdleKeys,
  switched,
  writeSlots,
  type KeyValueStore,
  type Slots,
} from './slots';

export type ReadTrouble = 'damaged' | 'newer' | 'unreadable';
export type Replacement = { name: string; value: unknown };

/** Records with this prefix hold old answer detail, which gives way when the disk is full. */
export const EXPENDABLE_PREFIX = 'history.';

export const replacing = <T>(record: StoredRecord<T>, value: T): Replacement => ({
  name: record.name,
  value,
});

const twice = <T>(attempt: () => Promise<T>) => attempt().catch(attempt);
const ignore = () => {};

/** Reads and writes records one at a time, in the order asked. A write that fails rejects. */
export function openDisk(store: KeyValueStore, report: (trouble: ReadTrouble) => void) {
  /** Records whose stored text we could not take in. Writing one would destroy it. */
  const untouchable = new Set<string>();
  let knownSlots: Slots | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: (slots: Slots) => Promise<T>): Promise<T> {
    const result = queue.then(async () =>
      task((knownSlots ??= await twice(() => readSlots(store)))),
    );
    queue = result.catch(ignore);
    return result;
  }

  async function setMakingRoom(key: string, text: string) {
    try {
      await store.setItem(key, text);
    } catch {
      for (const old of await ownKeys(store)) {
        const name = nameOf(old);
        if (name.startsWith(EXPENDABLE_PREFIX) && !untouchable.has(name))
          await store.removeItem(old);
      }
      await store.setItem(key, text);
    }
  }

  async function setAside(name: string, text: string) {
    const prefix = `${KEY_PREFIX}damaged.${name}.`;
    const earlier = (await ownKeys(store)).filter((key) => key.startsWith(prefix));
    await setMakingRoom(prefix + (earlier.length + 1), text);
  }

  async function load<T>(record: StoredRecord<T>, slots: Slots) {
    const key = keyOf(record.name, slots);
    const text = await twice(() => store.getItem(key));
    if (text === null) return record.empty;
    const { status, value } = decodeRecord(record, text);
    if (status === 'whole') return value;
    report(status);
    untouchable.add(record.name);
    if (status === 'damaged') {
      await setAside(record.name, text)
        .then(() => untouchable.delete(record.name))
        .then(() => store.setItem(key, encodeRecord(value)))
        .catch(ignore);
    }
    return value;
  }

  function assertWritable(name: string) {
    if (untouchable.has(name))
      throw new Error(`The record "${name}" was not read, so it is left alone`);
  }

  return {
    /** Never rejects: a record that cannot be read comes back empty, and can then not be written. */
    read: <T>(record: StoredRecord<T>) =>
      inTurn((slots) => load(record, slots)).catch(() => {
        untouchable.add(record.name);
        report('unreadable');
        return record.empty;
      }),

    write: <T>(record: StoredRecord<T>, value: T) =>
      inTurn(async (slots) => {
        assertWritable(record.name);
        await setMakingRoom(keyOf(record.name, slots), encodeRecord(value));
      }),

    /** Changes all of the records or none. It needs room for both copies, and frees none. */
    replace: (replacements: Replacement[]) =>
      inTurn(async (slots) => {
        const names = replacements.map(({ name }) => name);
        names.forEach(assertWritable);
        const next = switched(slots, names);
        try {
          for (const { name, value } of replacements)
            await store.setItem(keyOf(name, next), encodeRecord(value));
          await writeSlots(store, next);
          knownSlots = next;
        } finally {
          await sweepIdleKeys(store, knownSlots ?? slots).catch(ignore);
        }
      }),

    /** Removes the copies that a crash in the middle of `replace` left behind. */
    sweep: () => inTurn((slots) => sweepIdleKeys(store, slots)).catch(ignore),

    hasUnreadRecords: () => untouchable.size > 0,
  };
}

export type Disk = ReturnType<typeof openDisk>;
