// The fixtures are data as format version 1 wrote it. Never edit them: add a migration instead.
import { readBackup } from '@/storage/backup';
import backupFixture from '../fixtures/backup-v1.json';
import storageFixture from '../fixtures/storage-v1.json';
import { FakeStorage } from '../support/fakeStorage';
import { getUserData, launchApp } from '../support/launchApp';

const { version, exportedAt, words, ...fixtureData } = backupFixture;
const expectedData = {
  ...fixtureData,
  words: Object.fromEntries(words.map((word) => [word.wordId, word])),
};

describe('storage version 1', () => {
  let app;
  beforeAll(async () => {
    app = await launchApp(new FakeStorage(storageFixture));
  });

  test('loads without a read error', () => {
    expect(app.useReadTroubles.getState().troubles).toEqual([]);
  });

  test('restores words, settings, progress and history', async () => {
    expect(await getUserData(app)).toMatchObject(expectedData);
  });

  test('restores Premium', () => {
    expect(app.useEntitlement.getState()).toMatchObject({ premium: true, source: 'purchase' });
  });

  test('restores the outbox', () => {
    expect(app.useOutbox.getState()).toEqual({
      scores: { medium: 32 },
      turns: [{ matchId: 'match-1', playerId: 'player-1', score: 1 }],
    });
  });

  test('restores the paused round', () => {
    expect(app.usePlay.getState().round).toMatchObject({
      mode: 'hard',
      state: 'paused',
      score: 19,
    });
  });
});

test('backup version 1 imports whole', async () => {
  const app = await launchApp();
  await app.importBackup(readBackup(JSON.stringify(backupFixture)));
  expect(await getUserData(app)).toMatchObject(expectedData);
});
