import { readBackup } from '@/storage/backup';
import {
  answerQuestions,
  completeRound,
  createSuccessfulBilling,
  flushWrites,
  getUserData,
  launchApp,
  launchPopulatedApp,
  relaunchApp,
} from '../support/launchApp';

const services = { billing: createSuccessfulBilling() };
const matchOccasion = { kind: 'match', matchId: 'match-1', playerId: 'a', scoreToBeat: null };

let otherDeviceBackup;

beforeAll(async () => {
  const app = await launchApp();
  await app.saveWord('effimero.adj');
  await app.changeSettings({ theme: 'dark' });
  await completeRound(app, app.timedPlan({ kind: 'received', scoreToBeat: 1 }), '++');
  otherDeviceBackup = readBackup(await app.exportBackup());
});

const ACTIONS = [
  {
    name: 'finishing a review',
    async prepare(app) {
      app.startRound(app.reviewPlan());
      await answerQuestions(app, '+-+-+-+-+');
    },
    run: (app) => answerQuestions(app, '+'),
  },
  {
    name: 'finishing a match turn',
    async prepare(app) {
      app.startRound(app.timedPlan(matchOccasion));
      await answerQuestions(app, '++-');
    },
    run: () => jest.advanceTimersByTimeAsync(60_000),
  },
  { name: 'saving a word', run: (app) => app.saveWord('effimero.adj') },
  { name: 'saving a note', run: (app) => app.saveNote('lesto.adj', 'Una nota') },
  { name: 'unlocking Premium', run: (app) => app.buyPremium() },
  { name: 'resetting statistics', run: (app) => app.resetStatistics() },
  { name: 'importing a backup', run: (app) => app.importBackup(otherDeviceBackup) },
];

describe.each(ACTIONS)('$name', ({ prepare, run }) => {
  let initialStorage, dataBefore, dataAfter, writeCount;

  async function runWithFault(shouldFailWrite) {
    const app = await launchApp(initialStorage.clone(), services);
    app.sendToRound({ type: 'resume' });
    await flushWrites();
    Object.assign(app.storage, { writeCount: 0, shouldFailWrite });
    await Promise.allSettled([run(app)]);
    await flushWrites();
    return app;
  }

  beforeAll(async () => {
    const app = await launchPopulatedApp();
    await prepare?.(app);
    initialStorage = app.storage.clone();
    dataBefore = await getUserData(app);
    const faultlessApp = await runWithFault(() => false);
    writeCount = faultlessApp.storage.writeCount;
    dataAfter = await getUserData(await relaunchApp(faultlessApp));
  });

  test('persists without a fault', () => {
    expect(writeCount).toBeGreaterThan(0);
    expect(dataAfter).not.toEqual(dataBefore);
  });

  test('happens once or not at all when the process dies at any write', async () => {
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      const app = await runWithFault((writeIndex) => writeIndex >= faultIndex);
      expect([dataBefore, dataAfter]).toContainEqual(await getUserData(await relaunchApp(app)));
    }
  });

  test('happens once or not at all when any single write fails', async () => {
    // AsyncStorage does not say why a write failed, so the retry deletes answer history first.
    const omitHistory = ({ history, ...data }) => data;
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      const app = await runWithFault((writeIndex) => writeIndex === faultIndex);
      const actualData = await getUserData(await relaunchApp(app));
      expect([dataBefore, dataAfter].map(omitHistory)).toContainEqual(omitHistory(actualData));
    }
  });
});
