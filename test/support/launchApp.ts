import { createRandom } from '@/engine/random';
import { questionNumber } from '@/engine/round';
import { FakeStorage } from './fakeStorage';
import { chooseAnswer } from './roundDriver';

/** Stateless and slow to load, so every launch shares them. */
const SHARED_MODULES = ['@/lib/bank', 'axios', 'papaparse', 'ts-fsrs', 'valibot'].map((name) => ({
  name,
  exports: jest.requireActual(name),
}));

const STORE_MODULES = [
  'dictionary',
  'disk',
  'gameNetwork',
  'ownData',
  'plans',
  'profile',
  'progress',
  'purchases',
  'round',
  'services',
];

const random = createRandom(1);

/** Starts the stores in a new module registry on `storage`, as a new process would. */
export async function launchApp(storage = new FakeStorage(), services = {}) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1, 12) });
  jest.resetModules();
  const isOffline = jest.fn(async () => false);
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-crypto', () => ({ getRandomValues: () => [random(2 ** 31)] }));
  jest.doMock('@/lib/connection', () => ({ isOffline }));
  jest.doMock('@/lib/scheduling', () => ({ waitForNextFrame: async () => {} }));
  for (const { name, exports } of SHARED_MODULES) jest.doMock(name, () => exports);

  const app = { storage, isOffline };
  for (const name of STORE_MODULES) Object.assign(app, require(`@/store/${name}`));
  app.provideServices(services);
  await app.loadProfile();
  await app.loadProgress();
  app.restoreRound();
  await flushWrites();
  return app;
}

export const relaunchApp = (app, services = {}) => launchApp(app.storage.clone(), services);

export const flushWrites = () => jest.advanceTimersByTimeAsync(0);

/** `pattern` has a + for each correct answer and a - for each wrong one. */
export async function answerQuestions(app, pattern: string) {
  for (const symbol of pattern) {
    await jest.advanceTimersByTimeAsync(1000);
    const { round } = app.usePlay.getState();
    const given = chooseAnswer(round.question, symbol === '+');
    app.sendToRound({ type: 'answer', questionNumber: questionNumber(round), given });
    app.sendToRound({ type: 'continue' });
  }
  await flushWrites();
}

/** Starts `plan`, answers `pattern`, and ends the round if it is still running. */
export async function completeRound(app, plan, pattern: string) {
  app.startRound(plan);
  await answerQuestions(app, pattern);
  if (plan.source.kind === 'deck') await jest.advanceTimersByTimeAsync(60_000);
  app.leaveRound();
  await flushWrites();
}

export const SAVED_WORD_IDS = ['felice.adj', 'lesto.adj', 'triste.adj', 'veloce.adj'];

/** Launches an app that has 4 saved words, a note and 2 finished rounds. */
export async function launchPopulatedApp(services = {}) {
  const app = await launchApp(new FakeStorage(), services);
  for (const wordId of SAVED_WORD_IDS) await app.saveWord(wordId);
  await app.saveNote('felice.adj', 'Perché sì 🦋');
  await completeRound(app, app.livesPlan('medium', ['verbs']), '++--');
  await completeRound(app, app.timedPlan({ kind: 'created' }), '+++-');
  return app;
}

/** Returns everything that the app persists, except a round in progress. */
export async function getUserData(app) {
  const { exportedAt, words, ...backup } = JSON.parse(await app.exportBackup());
  return {
    ...backup,
    words: Object.fromEntries(words.map((word) => [word.wordId, word])),
    entitlement: app.useEntitlement.getState(),
    outbox: app.useOutbox.getState(),
  };
}

export const createSuccessfulBilling = () => ({
  buy: jest.fn(async () => ({ premium: true, source: 'purchase', transactionId: 'test' })),
});
