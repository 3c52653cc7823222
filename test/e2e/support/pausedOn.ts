import { beginRound, pauseRound } from '@/engine/roundReducer';
import { bank } from './player';

/** The journal of an app that was closed on a question about `wordId`. */
export function pausedOn(mode, wordId, relation, changes = {}) {
  const now = { monotonic: 0, wall: Date.now(), day: 0 };
  const source = { kind: 'list', wordIds: [wordId, 'veloce.adj'], fromDictionary: false };
  const rounds = Array.from({ length: 20 }, (_, seed) =>
    beginRound('paused', { mode, categoryIds: ['adjectives'], seed, source }, now, bank),
  );
  const round = rounds.find(({ question }) => question.relation === relation);
  return {
    name: 'journal',
    value: {
      paused: pauseRound({ ...round, question: { ...round.question, ...changes } }, now),
      ended: [],
    },
  };
}
