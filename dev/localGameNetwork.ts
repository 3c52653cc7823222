import type { GameNetwork, Match } from '@/api/gameNetwork';
import type { Deal } from '@/engine/challenges';
import type { BoardId } from '@/engine/modes';
import { SWITCHES, type SwitchStore } from './switches';

const SLOW_MS = 3000;

type Scores = Map<string, number>;

const samples = (...scores: number[]): Scores =>
  new Map(scores.map((score, index) => [`Sample ${index + 1}`, score]));
const playerNamed = (name: string) => ({ id: name, name });
const friendOf = (name: string) => SWITCHES.player[name === SWITCHES.player[0] ? 1 : 0];

/** Keeps boards and matches in memory. Its two test players are each other's only friend. */
export function createLocalGameNetwork(
  switches: SwitchStore,
  isDeviceOffline: () => Promise<boolean>,
): GameNetwork {
  const boards: Record<BoardId, Scores> = {
    easy: samples(912, 774, 655, 431, 298, 120),
    medium: samples(604, 488, 371, 150),
    hard: samples(),
    sixty: samples(31, 27, 22, 18, 14, 9),
  };
  const matches: (Deal & { id: string; scores: Scores })[] = [];

  async function connect() {
    const { connection } = switches.getState();
    if (connection === 'offline' || (await isDeviceOffline())) throw new Error('Offline');
    if (connection === 'hangs') await new Promise(() => {});
    if (connection === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  }

  async function connectAsPlayer() {
    const { session, player } = switches.getState();
    await connect();
    if (session !== 'signed in') throw new Error('Not signed in');
    return player;
  }

  async function currentPlayer() {
    const { session, player } = switches.getState();
    return session === 'signed in' ? playerNamed(player) : null;
  }

  const seenBy = (name: string, { scores, ...match }: (typeof matches)[number]): Match => ({
    ...match,
    opponent: playerNamed(friendOf(name)),
    ownScore: scores.get(name) ?? null,
    opponentScore: scores.get(friendOf(name)) ?? null,
  });

  return {
    supportsMatches: true,
    currentPlayer,
    async signIn() {
      await connect();
      if (switches.getState().session === 'signed out') switches.setState({ session: 'signed in' });
      return currentPlayer();
    },
    async submitScore(boardId, score) {
      const name = await connectAsPlayer();
      boards[boardId].set(name, Math.max(score, boards[boardId].get(name) ?? 0));
    },
    async getBoard(boardId) {
      const ownName = await connectAsPlayer();
      const top = [...boards[boardId]]
        .sort(([, a], [, b]) => b - a)
        .map(([name, score], index) => ({ rank: index + 1, player: playerNamed(name), score }));
      return { top, own: top.find(({ player }) => player.id === ownName) ?? null };
    },
    async inviteMatch(deal) {
      const name = await connectAsPlayer();
      const match = { ...deal, id: `match-${Date.now()}-${matches.length}`, scores: samples() };
      matches.unshift(match);
      return seenBy(name, match);
    },
    async listMatches() {
      const name = await connectAsPlayer();
      return matches.map((match) => seenBy(name, match));
    },
    async submitTurn(matchId, score) {
      const name = await connectAsPlayer();
      const scores = matches.find(({ id }) => id === matchId)?.scores;
      if (!scores?.has(name)) scores?.set(name, score);
    },
  };
}
