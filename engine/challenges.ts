import { encodeChallenge, SEED_COUNT, type ChallengeFields } from './challengeCode';
import type { Day } from './days';
import { pick, type Random } from './random';
import { deckSourceOf, type RoundRecord } from './round';

/** Seeds below this belong to the daily challenge, so that no other round can spoil one. */
const DAILY_SEEDS = 1024;
/** Fewer than the other seeds, so that a new one is always left. */
const REMEMBERED_SEEDS = 3000;
const LISTED_CHALLENGES = 50;

export const LISTED_KINDS = ['created', 'received', 'daily'] as const;

export type Deal = Pick<ChallengeFields, 'seed' | 'bankVersion'>;

export interface Challenge extends ChallengeFields {
  code: string;
  kind: (typeof LISTED_KINDS)[number];
  createdAt: number;
  myScore: number;
}

export interface ChallengeLog {
  /** Oldest first. The score is null until a round on that seed has been finished. */
  started: [bankVersion: number, seed: number, firstScore: number | null][];
  /** Newest first. */
  played: Challenge[];
}

export const dailySeed = (day: Day) => day & (DAILY_SEEDS - 1);

const startOf = (log: ChallengeLog, deal: Deal) =>
  log.started.find(([version, seed]) => version === deal.bankVersion && seed === deal.seed);

export const wasStarted = (log: ChallengeLog, deal: Deal) => startOf(log, deal) !== undefined;

export function freshSeed(log: ChallengeLog, bankVersion: number, random: Random) {
  const used = new Set(
    log.started.filter(([version]) => version === bankVersion).map(([, seed]) => seed),
  );
  const seeds = Array.from({ length: SEED_COUNT - DAILY_SEEDS }, (_, index) => DAILY_SEEDS + index);
  return pick(
    seeds.filter((seed) => !used.has(seed)),
    random,
  );
}

export function logStart(log: ChallengeLog, deal: Deal): ChallengeLog {
  if (wasStarted(log, deal)) return log;
  return {
    ...log,
    started: [...log.started.slice(1 - REMEMBERED_SEEDS), [deal.bankVersion, deal.seed, null]],
  };
}

/** The score that stands for a round: after a replay, the first one. */
export function standingScore(log: ChallengeLog, round: RoundRecord) {
  const source = deckSourceOf(round);
  if (!source || source.occasion.kind === 'match') return round.score;
  return startOf(log, { seed: round.seed, bankVersion: source.bankVersion })?.[2] ?? round.score;
}

/** Safe to repeat. */
export function logFinish(log: ChallengeLog, round: RoundRecord): ChallengeLog {
  const source = deckSourceOf(round);
  if (!source) return log;
  const { occasion, bankVersion } = source;
  const deal = { seed: round.seed, bankVersion };
  const myScore = standingScore(log, round);
  const begun = logStart(log, deal);
  const start = startOf(begun, deal);
  const started = begun.started.map((entry): typeof entry =>
    entry === start ? [bankVersion, deal.seed, entry[2] ?? myScore] : entry,
  );
  if (occasion.kind === 'solo' || occasion.kind === 'match') return { ...log, started };

  const fields = {
    ...deal,
    creatorScore: occasion.kind === 'received' ? occasion.scoreToBeat : myScore,
  };
  const code = encodeChallenge(fields);
  if (log.played.some((challenge) => challenge.code === code)) return { ...log, started };
  const challenge = { ...fields, code, kind: occasion.kind, createdAt: round.startedAt, myScore };
  return { started, played: [challenge, ...log.played].slice(0, LISTED_CHALLENGES) };
}

export type DuelResult = 'won' | 'lost' | 'tied';

export function duelResult(mine: number, theirs: number): DuelResult {
  if (mine === theirs) return 'tied';
  return mine > theirs ? 'won' : 'lost';
}
