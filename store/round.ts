import { useDeferredValue } from 'react';
import { create } from 'zustand';
import { BADGES, type Badge } from '@/engine/badges';
import { logStart } from '@/engine/challenges';
import {
  boardOf,
  isOver,
  lastAnswer,
  recordOf,
  timeLeft,
  type Round,
  type RoundPlan,
  type RoundRecord,
} from '@/engine/round';
import { beginRound, pauseRound, reduceRound, type RoundEvent } from '@/engine/roundReducer';
import { bank } from '@/lib/bank';
import { now } from '@/lib/clock';
import { randomId } from '@/lib/entropy';
import { waitForNextFrame } from '@/lib/scheduling';
import { challenges, useChallenges } from './challenges';
import { sendOutbox } from './gameNetwork';
import { currentStats, journal } from './profile';
import { appendToJournal, commitJournal } from './progress';

export interface Result {
  round: RoundRecord;
  newBadges: Badge[];
  isNewBest: boolean;
}

export const usePlay = create<{ round: Round | null; result: Result | null }>(() => ({
  round: null,
  result: null,
}));

/** The answer that the feedback sheet shows, or undefined while a question is open. */
export const useFeedbackAnswer = () =>
  usePlay(({ round }) => (round?.showingFeedback ? lastAnswer(round) : undefined));

/** The round, updated one render later. For indicators that must not delay the feedback. */
export const useDeferredRound = () => useDeferredValue(usePlay(({ round }) => round));

async function finalizeRound(endedRound: Round) {
  const round = recordOf(endedRound);
  const previousStats = currentStats();
  usePlay.setState({ result: null });
  void appendToJournal(round);
  // Counting copies the whole word memory, which would delay the feedback on the last answer.
  if (endedRound.showingFeedback) await waitForNextFrame();
  void commitJournal().then(sendOutbox);
  if (round.state !== 'finished') return;

  const board = boardOf(round);
  const isNewBest = board !== null && round.score > (previousStats.bestScores[board] ?? 0);
  const newBadges = BADGES.filter(
    ({ id }) => id in currentStats().badges && !(id in previousStats.badges),
  );
  usePlay.setState({ result: { round, newBadges, isNewBest } });
}

function show(round: Round) {
  usePlay.setState({ round });
  if (isOver(round)) return;
  journal.useStore.setState({ paused: pauseRound(round, now()) });
  // A failure is not worth interrupting a question for. It is reported if it lasts to the end.
  journal.write().catch(() => {});
}

let alarm: ReturnType<typeof setTimeout> | undefined;

function setAlarm(round: Round) {
  clearTimeout(alarm);
  if (round.runningSince === null) return;
  alarm = setTimeout(
    () => sendToRound({ type: 'checkClock' }),
    Math.ceil(timeLeft(round, performance.now())),
  );
}

export function sendToRound(event: RoundEvent) {
  const before = usePlay.getState().round;
  if (!before) return;
  const round = reduceRound(before, event, now(), bank);
  setAlarm(round);
  if (round === before) return;
  if (isOver(round) && !isOver(before)) void finalizeRound(round);
  show(round);
}

export const leaveRound = () => sendToRound({ type: 'leave' });

export function startRound(plan: RoundPlan) {
  const current = usePlay.getState().round;
  if (current && !isOver(current)) return;
  if (plan.source.kind === 'deck') {
    void challenges.update(
      logStart(useChallenges.getState(), { seed: plan.seed, bankVersion: plan.source.bankVersion }),
    );
  }
  const round = beginRound(randomId(), plan, now(), bank);
  setAlarm(round);
  show(round);
}

/** Brings back, paused, the round that was being played when the app last closed. */
export function restoreRound() {
  usePlay.setState({ round: journal.useStore.getState().paused });
  sendToRound({ type: 'checkClock' });
}
