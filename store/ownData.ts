// Resetting, exporting and importing. Each rejects without changing anything if it cannot finish.
import type { Progress } from '@/engine/progress';
import { writeBackup, type Backup } from '@/storage/backup';
import { challengesRecord } from '@/storage/challenges';
import { shardRecords, wordsIn } from '@/storage/dictionary';
import { replacing, type Replacement } from '@/storage/disk';
import { readHistory, replacingHistory } from '@/storage/history';
import { daysRecord, memoryRecord, statsRecord } from '@/storage/progress';
import { journalRecord } from '@/storage/rounds';
import { settingsRecord } from '@/storage/settings';
import { writeWordTable } from '@/storage/wordTable';
import { currentlyUnlocked } from './access';
import { useChallenges } from './challenges';
import { savedWords, setSavedWords, useDictionary } from './dictionary';
import { disk } from './disk';
import { journal, useSettings } from './profile';
import { currentProgress, saveProgress, showProgress } from './progress';
import { getIndex } from './shelves';

async function replaceProgress(progress: Progress, alongWith: Replacement[]) {
  await saveProgress();
  await disk.replace([
    replacing(memoryRecord, progress.memory),
    replacing(daysRecord, progress.days),
    replacing(statsRecord, progress.stats),
    replacing(journalRecord, journalRecord.empty),
    ...alongWith,
  ]);
  journal.useStore.setState(journalRecord.empty);
  showProgress(progress);
}

export function resetStatistics() {
  // Kept, because otherwise a replay of today's challenge would replace its first score.
  const { lastDaily } = currentProgress().stats.total;
  const stats = { lastRoundId: null, total: { ...statsRecord.empty.total, lastDaily } };
  return replaceProgress(
    { memory: memoryRecord.empty, days: daysRecord.empty, stats },
    replacingHistory([]),
  );
}

export async function importBackup(backup: Backup) {
  const tally = <T>(total: T) => ({ lastRoundId: null, total });
  await replaceProgress(
    { memory: tally(backup.memory), days: tally(backup.days), stats: tally(backup.stats) },
    [
      replacing(settingsRecord, backup.settings),
      replacing(challengesRecord, backup.challenges),
      ...shardRecords.map((shard) => replacing(shard, wordsIn(shard, backup.words))),
      ...replacingHistory(backup.history),
    ],
  );
  useSettings.setState(backup.settings);
  useChallenges.setState(backup.challenges);
  setSavedWords(backup.words);
}

export async function exportBackup() {
  await saveProgress();
  const history = await readHistory(disk);
  if (disk.hasUnreadRecords()) throw new Error('A backup made now would be incomplete');
  const { stats, days, memory } = currentProgress();
  return writeBackup({
    exportedAt: Date.now(),
    settings: useSettings.getState(),
    words: [...savedWords().values()],
    stats: stats.total,
    days: days.total,
    memory: memory.total,
    challenges: useChallenges.getState(),
    history,
  });
}

export function exportWordTable() {
  const index = getIndex(useDictionary.getState().savedIds, currentlyUnlocked());
  return writeWordTable(
    index.map(({ entry }) => ({ entry, note: savedWords().get(entry.id)?.note ?? '' })),
  );
}
