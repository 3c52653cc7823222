import * as fc from 'fast-check';
import { shardOf } from '@/storage/dictionary';
import { createCorruptionArbitrary } from '../support/corruptionArbitrary';
import {
  completeRound,
  createSuccessfulBilling,
  getUserData,
  launchApp,
  launchPopulatedApp,
  relaunchApp,
  SAVED_WORD_IDS,
} from '../support/launchApp';

let populatedStorage;

beforeAll(async () => {
  const app = await launchPopulatedApp({ billing: createSuccessfulBilling() });
  await app.buyPremium();
  await app.changeSettings({ theme: 'dark' });
  populatedStorage = app.storage.clone();
});

function launchWithEntry(key, value) {
  const storage = populatedStorage.clone();
  storage.entries[key] = value;
  return launchApp(storage);
}

describe('a truncated statistics record', () => {
  let app;
  beforeAll(async () => {
    app = await launchWithEntry('ossia.stats', '{"ses');
  });

  test('leaves saved words and Premium intact', () => {
    expect([...app.savedWords().keys()].sort()).toEqual(SAVED_WORD_IDS);
    expect(app.useEntitlement.getState().premium).toBe(true);
  });

  test('is copied to a separate key', () => {
    expect(app.storage.entries['ossia.damaged.stats.1']).toBe('{"ses');
  });

  test('is reported', () => {
    expect(app.useReadTroubles.getState().troubles).toEqual(['damaged']);
  });
});

test('a record from a newer version is not overwritten', async () => {
  const newerRecord = '{"version":99,"data":{}}';
  const app = await launchWithEntry('ossia.stats', newerRecord);
  await completeRound(app, app.livesPlan('hard', ['verbs']), '+');
  expect(app.storage.entries['ossia.stats']).toBe(newerRecord);
});

describe('a failed read of the statistics', () => {
  function launchWithFailingRead() {
    const storage = populatedStorage.clone();
    storage.shouldFailRead = (key) => key === 'ossia.stats';
    return launchApp(storage);
  }

  test('loses neither earlier rounds nor a round played meanwhile', async () => {
    const app = await launchWithFailingRead();
    await completeRound(app, app.livesPlan('hard', ['verbs']), '+');
    const { rounds } = (await relaunchApp(app)).currentStats();
    expect(rounds).toEqual({ medium: 1, challenge: 1, hard: 1 });
  });

  test('prevents the export of an incomplete backup', async () => {
    const app = await launchWithFailingRead();
    await expect(app.exportBackup()).rejects.toThrow('incomplete');
  });
});

test('an invalid saved word does not cost the other words in its record', async () => {
  const key = `ossia.${shardOf('felice.adj').name}`;
  const record = JSON.parse(populatedStorage.entries[key]);
  record.data.unshift({ wordId: 7 });
  const app = await launchWithEntry(key, JSON.stringify(record));
  expect([...app.savedWords().keys()].sort()).toEqual(SAVED_WORD_IDS);
});

test('a corrupt slot list is rebuilt from the existing keys', async () => {
  const app = await launchApp(populatedStorage.clone());
  await app.resetStatistics();
  await completeRound(app, app.livesPlan('hard', ['verbs']), '+');
  const expectedData = await getUserData(app);
  app.storage.entries['ossia.slots'] = '{';
  expect(await getUserData(await relaunchApp(app))).toEqual(expectedData);
});

test('the app launches and records a round with any one record corrupted', async () => {
  const corruptEntryArbitrary = fc
    .constantFrom(...Object.entries(populatedStorage.entries))
    .chain(([key, value]) => fc.tuple(fc.constant(key), createCorruptionArbitrary(value)));
  await fc.assert(
    fc.asyncProperty(corruptEntryArbitrary, async ([key, corruptValue]) => {
      const app = await launchWithEntry(key, corruptValue);
      await completeRound(app, app.livesPlan('hard', ['verbs']), '+');
      expect(app.currentStats().rounds.hard).toBe(1);
    }),
    { numRuns: 200 },
  );
});
