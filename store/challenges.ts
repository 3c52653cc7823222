import { decodeChallenge } from '@/engine/challengeCode';
import { BANK_VERSION } from '@/lib/bank';
import { challengesRecord } from '@/storage/challenges';
import { mirror } from './disk';

export const challenges = mirror(challengesRecord);
export const useChallenges = challenges.useStore;

/** The challenge in `text`, or the reason that it cannot be played here. */
export function readChallenge(text: string) {
  const fields = decodeChallenge(text);
  if (!fields) return 'invalid';
  return fields.bankVersion > BANK_VERSION ? 'needsUpdate' : fields;
}
