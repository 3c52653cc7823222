import * as v from 'valibot';
import type { PickedFile } from '@/lib/fileTypes';
import { challengesRecord } from './challenges';
import { savedWordSchema } from './dictionary';
import { daysSchema, memorySchema, statsSchema } from './progress';
import { FORMAT_VERSION, parseJson, timestamp } from './record';
import { roundRecordSchema } from './rounds';
import { settingsRecord } from './settings';

const LARGEST_BACKUP_BYTES = 20_000_000;
const FORMAT = 'ossia-backup';

const headerSchema = v.object({ format: v.literal(FORMAT), version: v.number() });

/** Premium is not here: a file must never grant it or take it away. */
const backupSchema = v.object({
  exportedAt: timestamp,
  settings: settingsRecord.schema,
  words: v.array(savedWordSchema),
  stats: statsSchema,
  days: daysSchema,
  memory: memorySchema,
  challenges: challengesRecord.schema,
  history: v.array(roundRecordSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;

export type BackupRefusal =
  | { cause: 'tooLarge' | 'cut' | 'foreign' | 'newer' | 'unreadable' }
  | { cause: 'invalid'; where: string };

export const writeBackup = (backup: Backup) =>
  JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, ...backup });

export function readBackup(text: string): Backup | BackupRefusal {
  // `trim` also drops a byte-order mark.
  const data = parseJson(text.trim());
  if (data === undefined) return { cause: text.includes(`"${FORMAT}"`) ? 'cut' : 'foreign' };
  if (!v.is(headerSchema, data)) return { cause: 'foreign' };
  if (data.version > FORMAT_VERSION) return { cause: 'newer' };
  const parsed = v.safeParse(backupSchema, data, { abortEarly: true });
  return parsed.success
    ? parsed.output
    : { cause: 'invalid', where: v.getDotPath(parsed.issues[0])?.slice(0, 60) ?? '' };
}

/** An oversized file is refused without being read. */
export async function readBackupFile(file: PickedFile): Promise<Backup | BackupRefusal> {
  if (file.size > LARGEST_BACKUP_BYTES) return { cause: 'tooLarge' };
  return file.text().then(readBackup, () => ({ cause: 'unreadable' }));
}
