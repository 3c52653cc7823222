import { readBackup } from '@/storage/backup';
import {
  createSuccessfulBilling,
  getUserData,
  launchPopulatedApp,
  relaunchApp,
} from '../support/launchApp';

let app;
let dataBefore;

beforeEach(async () => {
  app = await launchPopulatedApp({ billing: createSuccessfulBilling() });
  await app.buyPremium();
  dataBefore = await getUserData(app);
  app.storage.capacity = app.storage.getSize();
});

test('saving a word deletes the answer history and nothing else', async () => {
  await app.saveWord('effimero.adj');
  expect(await getUserData(await relaunchApp(app))).toEqual({
    ...dataBefore,
    words: { ...dataBefore.words, 'effimero.adj': expect.anything() },
    history: [],
  });
});

test('a save that still fails is reported', async () => {
  app.storage.capacity = 0;
  await app.saveWord('effimero.adj');
  expect(app.useSaveFailed.getState()).toBe(true);
});

test('a failed save succeeds on retry once there is space', async () => {
  app.storage.capacity = 0;
  await app.saveWord('effimero.adj');
  app.storage.capacity = Infinity;
  await app.retrySaves();
  expect((await relaunchApp(app)).savedWords().has('effimero.adj')).toBe(true);
});

test('an import with no space for both copies changes nothing', async () => {
  const backup = { ...readBackup(await app.exportBackup()), words: [] };
  app.storage.capacity += 1000;
  await expect(app.importBackup(backup)).rejects.toThrow('exceeds');
  expect(await getUserData(await relaunchApp(app))).toEqual(dataBefore);
});
