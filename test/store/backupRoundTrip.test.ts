import * as fc from 'fast-check';
import { readBackup } from '@/storage/backup';
import { createCorruptionArbitrary } from '../support/corruptionArbitrary';
import { FakeStorage } from '../support/fakeStorage';
import { historyArbitrary } from '../support/historyArbitrary';
import {
  createSuccessfulBilling,
  getUserData,
  launchApp,
  launchPopulatedApp,
  relaunchApp,
} from '../support/launchApp';

async function importOnNewDevice(backup) {
  const app = await launchApp();
  await app.importBackup(backup);
  return relaunchApp(app);
}

test('export then import restores the same state for any history', async () => {
  const noteArbitrary = fc.string({ unit: 'grapheme', maxLength: 50 });
  await fc.assert(
    fc.asyncProperty(historyArbitrary, noteArbitrary, async (rounds, note) => {
      const app = await launchApp();
      for (const round of rounds) {
        await app.appendToJournal(round);
        await app.commitJournal();
        await app.saveWord(round.answers[0].wordId);
        await app.saveNote(round.answers[0].wordId, note);
      }
      const expectedData = await getUserData(app);
      const importedApp = await importOnNewDevice(readBackup(await app.exportBackup()));
      expect(await getUserData(importedApp)).toEqual({ ...expectedData, history: rounds });
    }),
    { numRuns: 25 },
  );
});

test('a corrupted backup is either refused or imported whole', async () => {
  const backupText = await (await launchPopulatedApp()).exportBackup();
  const results = fc.sample(createCorruptionArbitrary(backupText), 600).map(readBackup);
  const acceptedBackups = results.filter((result) => !('cause' in result));
  expect(acceptedBackups.length).toBeGreaterThan(0);

  for (const { exportedAt, words, ...expectedData } of acceptedBackups) {
    const importedApp = await importOnNewDevice({ exportedAt, words, ...expectedData });
    const actualData = await getUserData(importedApp);
    expect(actualData).toMatchObject(expectedData);
    expect(new Set(Object.values(actualData.words))).toEqual(new Set(words));
  }
});

test('an imported file does not grant Premium', async () => {
  const backup = JSON.parse(await (await launchApp()).exportBackup());
  const entitlement = { premium: true, source: 'promo', transactionId: 'test', updatedAt: 0 };
  const app = await importOnNewDevice(readBackup(JSON.stringify({ ...backup, entitlement })));
  expect(app.useEntitlement.getState().premium).toBe(false);
});

test('an imported file does not remove Premium', async () => {
  const backup = readBackup(await (await launchApp()).exportBackup());
  const app = await launchApp(new FakeStorage(), { billing: createSuccessfulBilling() });
  await app.buyPremium();
  await app.importBackup(backup);
  expect((await relaunchApp(app)).useEntitlement.getState().premium).toBe(true);
});
