import { create } from 'zustand';
import type { GameNetwork, Player } from '@/api/gameNetwork';
import type { BoardId } from '@/engine/modes';
import { deckSourceOf, type RoundRecord } from '@/engine/round';
import { within } from '@/lib/clock';
import { outboxRecord, type Outbox } from '@/storage/outbox';
import { mirror } from './disk';
import { useServices } from './services';

const PATIENCE_MS = 8000;

export const outbox = mirror(outboxRecord);
export const useOutbox = outbox.useStore;

/** `player` is undefined until the network has been asked. */
const useIdentity = create<{ player?: Player | null }>(() => ({}));
export const usePlayer = () => useIdentity(({ player }) => player);

/** Rejects when there is no game network. For calls that wait on the player. */
export async function callNetwork<T>(call: (network: GameNetwork) => Promise<T>) {
  const { gameNetwork } = useServices.getState();
  if (!gameNetwork) throw new Error('There is no game network');
  return call(gameNetwork);
}

/** Also rejects when the network hangs. */
export const askNetwork = <T>(call: (network: GameNetwork) => Promise<T>) =>
  within(PATIENCE_MS, callNetwork(call));

async function identify(asking: Promise<Player | null>) {
  const player = await asking.catch(() => useIdentity.getState().player ?? null);
  useIdentity.setState({ player });
  return player;
}

export const refreshPlayer = () => identify(askNetwork((network) => network.currentPlayer()));

export async function signIn() {
  const player = await identify(callNetwork((network) => network.signIn()));
  if (player) void sendOutbox();
  return player;
}

/** An item leaves the outbox only once the network has accepted it. */
const send = (
  call: (network: GameNetwork) => Promise<void>,
  withoutIt: (queued: Outbox) => Partial<Outbox>,
) =>
  askNetwork(call).then(
    () => outbox.update(withoutIt(useOutbox.getState())),
    () => {},
  );

async function sendEverything() {
  const player = await refreshPlayer();
  if (!player) return;
  const { scores, turns } = useOutbox.getState();
  await Promise.all([
    ...(Object.entries(scores) as [BoardId, number][]).map(([boardId, score]) =>
      send(
        (network) => network.submitScore(boardId, score),
        ({ scores: { [boardId]: latest, ...others } }) =>
          latest === score ? { scores: others } : {},
      ),
    ),
    ...turns
      .filter((turn) => turn.playerId === player.id)
      .map((turn) =>
        send(
          (network) => network.submitTurn(turn.matchId, turn.score),
          (queued) => ({ turns: queued.turns.filter((other) => other !== turn) }),
        ),
      ),
  ]);
}

let sending = Promise.resolve();
export const sendOutbox = () => (sending = sending.then(sendEverything));

export async function submitScore(boardId: BoardId, score: number) {
  const { scores } = useOutbox.getState();
  await outbox.update({ scores: { ...scores, [boardId]: Math.max(score, scores[boardId] ?? 0) } });
  await sendOutbox();
}

export const queuedTurn = ({ turns }: Outbox, matchId: string, playerId: string) =>
  turns.find((turn) => turn.matchId === matchId && turn.playerId === playerId);

/** A turn is played once, so one that is left early counts with the score that it had reached. */
export function queueTurn(round: RoundRecord) {
  const occasion = deckSourceOf(round)?.occasion;
  if (occasion?.kind !== 'match') return;
  const { matchId, playerId } = occasion;
  if (queuedTurn(useOutbox.getState(), matchId, playerId)) return;
  useOutbox.setState(({ turns }) => ({
    turns: [...turns, { matchId, playerId, score: round.score }],
  }));
}
