import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { openDisk, type ReadTrouble } from '@/storage/disk';
import type { StoredRecord } from '@/storage/record';

/** What went wrong while reading, until the player dismisses it. */
export const useReadTroubles = create<{ troubles: ReadTrouble[] }>(() => ({ troubles: [] }));
export const useSaveFailed = create(() => false);

export const disk = openDisk(AsyncStorage, (trouble) =>
  useReadTroubles.setState(({ troubles }) => ({ troubles: [...new Set([...troubles, trouble])] })),
);

export const dismissTrouble = (trouble: ReadTrouble) =>
  useReadTroubles.setState(({ troubles }) => ({
    troubles: troubles.filter((other) => other !== trouble),
  }));
export const dismissSaveFailure = () => useSaveFailed.setState(false);

const unsaved = new Map<string, () => Promise<void>>();

/** On failure the change stays in memory, the player is told, and `write` is kept for a retry. */
export async function saveOrTell(name: string, write: () => Promise<void>) {
  try {
    await write();
    unsaved.delete(name);
    if (unsaved.size === 0) useSaveFailed.setState(false);
  } catch {
    unsaved.set(name, write);
    useSaveFailed.setState(true);
  }
}

export const retrySaves = () =>
  Promise.all([...unsaved].map(([name, write]) => saveOrTell(name, write)));

/** A store that mirrors one record. */
export function mirror<T extends object>(record: StoredRecord<T>) {
  const useStore = create<T>(() => record.empty);
  const write = () => disk.write(record, useStore.getState());
  return {
    useStore,
    write,
    load: async () => useStore.setState(await disk.read(record), true),
    update(change: Partial<T>) {
      useStore.setState(change);
      return saveOrTell(record.name, write);
    },
  };
}
