import type { GameNetwork } from '@/api/gameNetwork';

export interface GameNetworkHarness {
  /** A signed-out adapter. Its two test accounts are friends and have no scores or matches. */
  network: GameNetwork;
  switchPlayer(): void;
  simulateOffline(): void;
  simulateDeclinedSignIn(): void;
}

type HarnessFactory = () => GameNetworkHarness;

const DEAL = { seed: 2000, bankVersion: 1 };

/** Defines the tests that every `GameNetwork` adapter must pass. */
export function describeGameNetworkContract(createHarness: HarnessFactory) {
  let harness: GameNetworkHarness, network: GameNetwork;
  beforeEach(() => {
    harness = createHarness();
    network = harness.network;
  });

  test('currentPlayer is null before sign-in', async () => {
    expect(await network.currentPlayer()).toBeNull();
  });

  test('signIn returns the player', async () => {
    expect(await network.signIn()).toEqual({ id: expect.any(String), name: expect.any(String) });
  });

  test('signIn returns null when declined', async () => {
    harness.simulateDeclinedSignIn();
    expect(await network.signIn()).toBeNull();
  });

  test('currentPlayer works offline', async () => {
    const player = await network.signIn();
    harness.simulateOffline();
    expect(await network.currentPlayer()).toEqual(player);
  });

  test('submitScore rejects when signed out', async () => {
    await expect(network.submitScore('easy', 1)).rejects.toThrow();
  });

  test.each(['submitScore', 'getBoard'])('%s rejects when offline', async (method) => {
    await network.signIn();
    harness.simulateOffline();
    await expect(network[method]('easy', 1)).rejects.toThrow();
  });

  test('a board keeps the best score of a player', async () => {
    const player = await network.signIn();
    await network.submitScore('easy', 50);
    await network.submitScore('easy', 20);
    expect((await network.getBoard('easy')).own).toMatchObject({ player, score: 50 });
  });

  test('a score does not appear on another board', async () => {
    await network.signIn();
    await network.submitScore('easy', 50);
    expect((await network.getBoard('hard')).own).toBeNull();
  });

  test('a board ranks higher scores first', async () => {
    await network.signIn();
    await network.submitScore('easy', 100_000);
    harness.switchPlayer();
    await network.submitScore('easy', 200_000);
    expect((await network.getBoard('easy')).top.slice(0, 2)).toMatchObject([
      { rank: 1, score: 200_000 },
      { rank: 2, score: 100_000 },
    ]);
  });
}

/** Defines the additional tests for an adapter whose `supportsMatches` is true. */
export function describeMatchContract(createHarness: HarnessFactory) {
  let harness: GameNetworkHarness, network: GameNetwork, inviter, match;
  beforeEach(async () => {
    harness = createHarness();
    network = harness.network;
    inviter = await network.signIn();
    match = await network.inviteMatch(DEAL);
  });

  test('a new match has no scores', () => {
    expect(match).toMatchObject({ ownScore: null, opponentScore: null });
  });

  test('the invited player finds the match with the same seed and bank version', async () => {
    harness.switchPlayer();
    const expectedMatch = { id: match.id, opponent: inviter, ...DEAL };
    expect(await network.listMatches()).toMatchObject([expectedMatch]);
  });

  test('a finished match has both scores', async () => {
    await network.submitTurn(match.id, 12);
    harness.switchPlayer();
    await network.submitTurn(match.id, 0);
    expect(await network.listMatches()).toMatchObject([{ ownScore: 0, opponentScore: 12 }]);
  });

  test('a repeated turn keeps the first score', async () => {
    await network.submitTurn(match.id, 12);
    await network.submitTurn(match.id, 30);
    expect(await network.listMatches()).toMatchObject([{ ownScore: 12 }]);
  });

  test('submitTurn rejects when offline', async () => {
    harness.simulateOffline();
    await expect(network.submitTurn(match.id, 12)).rejects.toThrow();
  });
}
