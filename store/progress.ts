// A round that ends goes into the journal, then into each record, and only then leaves the journal.
// Every step is safe to repeat, so a crash at any point counts the round exactly once.
import { logFinish } from '@/engine/challenges';
import { countRounds, type Progress } from '@/engine/progress';
import type { RoundRecord } from '@/engine/round';
import { appendHistory } from '@/storage/history';
import { daysRecord, memoryRecord, statsRecord } from '@/storage/progress';
import { challenges, useChallenges } from './challenges';
import { countReviews, loadDictionary, savedWords, writeReviews } from './dictionary';
import { disk, mirror, saveOrTell } from './disk';
import { outbox, queueTurn } from './gameNetwork';
import { journal, stats } from './profile';

const memory = mirror(memoryRecord);
const days = mirror(daysRecord);
export const useMemory = memory.useStore;
export const useDays = days.useStore;

export const currentProgress = (): Progress => ({
  memory: useMemory.getState(),
  days: useDays.getState(),
  stats: stats.useStore.getState(),
});

export function showProgress(progress: Progress) {
  useMemory.setState(progress.memory);
  useDays.setState(progress.days);
  stats.useStore.setState(progress.stats);
}

const endedRounds = () => journal.useStore.getState().ended;
const finishedAmong = (rounds: RoundRecord[]) => rounds.filter(({ state }) => state === 'finished');

function applyJournal() {
  const finished = finishedAmong(endedRounds());
  showProgress(countRounds(currentProgress(), finished, savedWords().size));
  countReviews(finished);
  useChallenges.setState((log) => finished.reduce(logFinish, log));
  endedRounds().forEach(queueTurn);
}

async function writeJournalThrough() {
  const ended = endedRounds();
  if (ended.length === 0) return;
  // A round may have been appended since the last call to commitJournal.
  applyJournal();
  // Taken now, so that no record on disk gets ahead of the journal on disk.
  const progress = currentProgress();
  await journal.write();
  await disk.write(memoryRecord, progress.memory);
  await disk.write(daysRecord, progress.days);
  await disk.write(statsRecord, progress.stats);
  await writeReviews(finishedAmong(ended));
  if (ended.some(({ source }) => source.kind === 'deck')) {
    await challenges.write();
    await outbox.write();
  }
  await appendHistory(disk, finishedAmong(ended));
  await journal.update({ ended: endedRounds().filter((round) => !ended.includes(round)) });
}

let writing = Promise.resolve();

/** Resolves once every round that has ended is on disk, or the player has been told that it is not. */
export const saveProgress = () =>
  saveOrTell('progress', () => (writing = writing.then(writeJournalThrough, writeJournalThrough)));

/** Persists `round`. It is counted by `commitJournal`, or else at the next launch. */
export const appendToJournal = (round: RoundRecord) =>
  journal.update({ paused: null, ended: [...endedRounds(), round] });

/** Updates the totals in memory synchronously, and resolves when they have been written. */
export function commitJournal() {
  applyJournal();
  return saveProgress();
}

/** Loads all that Home did not need, and completes whatever a crash interrupted. */
export async function loadProgress() {
  await Promise.all([
    memory.load(),
    days.load(),
    challenges.load(),
    outbox.load(),
    loadDictionary(),
  ]);
  await disk.sweep();
  await commitJournal();
}
