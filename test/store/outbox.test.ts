import { FakeStorage } from '../support/fakeStorage';
import { completeRound, launchApp, relaunchApp } from '../support/launchApp';

const matchOccasion = { kind: 'match', matchId: 'match-1', playerId: 'a', scoreToBeat: null };
const rejectRequest = () => Promise.reject(new Error('Injected network failure'));

function createNetwork({ handleSubmit = async () => {}, playerId = 'a' } = {}) {
  return {
    currentPlayer: async () => ({ id: playerId, name: playerId }),
    submitScore: jest.fn(handleSubmit),
    submitTurn: jest.fn(handleSubmit),
  };
}

const launchWithNetwork = (gameNetwork) => launchApp(new FakeStorage(), { gameNetwork });

async function relaunchAndRetry(app, gameNetwork) {
  await (await relaunchApp(app, { gameNetwork })).sendOutbox();
}

test('finishing a round sends no score', async () => {
  const network = createNetwork();
  const app = await launchWithNetwork(network);
  await completeRound(app, app.timedPlan({ kind: 'solo' }), '++');
  expect(network.submitScore).not.toHaveBeenCalled();
});

test('an accepted score leaves the queue', async () => {
  const app = await launchWithNetwork(createNetwork());
  await app.submitScore('easy', 40);
  expect(app.useOutbox.getState().scores).toEqual({});
});

test('a failed score is retried after a relaunch', async () => {
  const app = await launchWithNetwork(createNetwork({ handleSubmit: rejectRequest }));
  await app.submitScore('easy', 40);
  const network = createNetwork();
  await relaunchAndRetry(app, network);
  expect(network.submitScore.mock.calls).toEqual([['easy', 40]]);
});

test('a score stays queued when the request times out', async () => {
  const app = await launchWithNetwork(createNetwork({ handleSubmit: () => new Promise(() => {}) }));
  await Promise.all([app.submitScore('easy', 40), jest.advanceTimersByTimeAsync(8000)]);
  expect(app.useOutbox.getState().scores).toEqual({ easy: 40 });
});

test('the queue keeps the highest score for each board', async () => {
  const app = await launchWithNetwork(createNetwork({ handleSubmit: rejectRequest }));
  await app.submitScore('easy', 40);
  await app.submitScore('easy', 30);
  await app.submitScore('hard', 10);
  expect(app.useOutbox.getState().scores).toEqual({ easy: 40, hard: 10 });
});

test.each([
  ['is retried for the player who played it', 'a', [['match-1', 2]]],
  ['is not sent for another player', 'b', []],
])('a failed match turn %s', async (_description, playerId, expectedCalls) => {
  const app = await launchWithNetwork(createNetwork({ handleSubmit: rejectRequest }));
  await completeRound(app, app.timedPlan(matchOccasion), '++-');
  const network = createNetwork({ playerId });
  await relaunchAndRetry(app, network);
  expect(network.submitTurn.mock.calls).toEqual(expectedCalls);
});
