import { EMPTY_STATS } from '@/engine/stats';
import {
  answerQuestions,
  completeRound,
  flushWrites,
  launchApp,
  launchPopulatedApp,
  relaunchApp,
} from '../support/launchApp';
import { FIRST_DAY } from '../support/roundDriver';

test('a round in progress is restored paused after a relaunch', async () => {
  const app = await launchApp();
  app.startRound(app.livesPlan('easy', ['verbs']));
  await answerQuestions(app, '+-');
  const { question, score } = app.usePlay.getState().round;
  const restoredRound = (await relaunchApp(app)).usePlay.getState().round;
  expect(restoredRound).toMatchObject({ state: 'paused', question, score, livesLeft: 2 });
});

test('an abandoned round adds nothing to the progress', async () => {
  const app = await launchPopulatedApp();
  const expectedProgress = app.currentProgress();
  app.startRound(app.trainingPlan());
  await answerQuestions(app, '++-');
  app.leaveRound();
  await flushWrites();
  expect((await relaunchApp(app)).currentProgress()).toEqual(expectedProgress);
});

test('starting a round does not replace one in progress', async () => {
  const app = await launchApp();
  app.startRound(app.livesPlan('easy', ['verbs']));
  app.startRound(app.livesPlan('hard', ['verbs']));
  expect(app.usePlay.getState().round.mode).toBe('easy');
});

test('a badge is reported as new only by the round that unlocks it', async () => {
  const app = await launchApp();
  await completeRound(app, app.livesPlan('hard', ['verbs']), '-');
  expect(app.usePlay.getState().result.newBadges).toMatchObject([{ id: 'first-round' }]);
  await completeRound(app, app.livesPlan('hard', ['verbs']), '-');
  expect(app.usePlay.getState().result.newBadges).toEqual([]);
});

test('a seed that was started and abandoned is a replay', async () => {
  const app = await launchApp();
  const deal = { seed: 2000, bankVersion: 1 };
  app.startRound(app.timedPlan({ kind: 'solo' }, deal));
  app.leaveRound();
  expect(app.timedPlan({ kind: 'solo' }, deal).source.replay).toBe(true);
});

test('a review updates the counts of each saved word', async () => {
  const app = await launchPopulatedApp();
  await completeRound(app, app.reviewPlan(), '+-------+-');
  const firstWordId = app.usePlay.getState().result.round.answers[0].wordId;
  expect(app.savedWords().get(firstWordId)).toMatchObject({ reviewCorrect: 2, reviewWrong: 1 });
});

test('a review needs 4 saved words that are still in the bank', async () => {
  const app = await launchPopulatedApp();
  await app.removeWord('lesto.adj');
  await app.saveWord('rimosso-dalla-banca.adj');
  expect(app.reviewPlan()).toBeNull();
});

test('a round without Premium drops locked categories', async () => {
  const app = await launchApp();
  expect(app.livesPlan('easy', ['science', 'verbs']).categoryIds).toEqual(['verbs']);
});

test('resetting statistics empties totals, days and word memory', async () => {
  const app = await launchPopulatedApp();
  await app.resetStatistics();
  const { stats, days, memory } = (await relaunchApp(app)).currentProgress();
  expect([stats.total, days.total, memory.total]).toEqual([EMPTY_STATS, {}, {}]);
});

test('a replay of the daily challenge after a reset keeps the first result', async () => {
  const app = await launchApp();
  const occasion = { kind: 'daily', day: FIRST_DAY };
  await completeRound(app, app.timedPlan(occasion), '+-');
  await app.resetStatistics();
  await completeRound(app, app.timedPlan(occasion), '+++');
  expect(app.currentStats().lastDaily.marks).toEqual([true, false]);
});
