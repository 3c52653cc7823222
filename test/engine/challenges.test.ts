import * as fc from 'fast-check';
import { dailySeed, duelResult, freshSeed, logFinish, logStart } from '@/engine/challenges';
import { createRandom } from '@/engine/random';
import { createDeckPlan, FIRST_DAY, playRound } from '../support/roundDriver';

const EMPTY_LOG = { started: [], played: [] };
const occasion = { kind: 'received', scoreToBeat: 12 };
const dailySeeds = new Set(
  Array.from({ length: 1024 }, (_, index) => dailySeed(FIRST_DAY + index)),
);

test('daily seeds do not repeat for 1,024 days', () => {
  expect(dailySeeds.size).toBe(1024);
});

test('a fresh seed is never a daily seed', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(dailySeeds.has(freshSeed(EMPTY_LOG, 1, createRandom(seed)))).toBe(false);
    }),
  );
});

test('a fresh seed is one that the device has not started', () => {
  const random = createRandom(1);
  let log = EMPTY_LOG;
  for (let index = 0; index < 500; index++)
    log = logStart(log, { bankVersion: 1, seed: freshSeed(log, 1, random) });
  expect(new Set(log.started.map(([, seed]) => seed)).size).toBe(500);
});

test('a received challenge is listed with both scores', () => {
  const log = logFinish(EMPTY_LOG, playRound(createDeckPlan({ occasion }), '++-'));
  expect(log.played).toMatchObject([{ kind: 'received', creatorScore: 12, myScore: 2 }]);
});

test('a replay keeps the first score', () => {
  const log = logFinish(EMPTY_LOG, playRound(createDeckPlan({ occasion }), '++'));
  const replay = playRound(createDeckPlan({ occasion, replay: true }), '+++++');
  expect(logFinish(log, replay)).toEqual(log);
});

test.each([
  [13, 'won'],
  [12, 'tied'],
  [11, 'lost'],
])('a score of %i against 12 is %s', (ownScore, expectedResult) => {
  expect(duelResult(ownScore, 12)).toBe(expectedResult);
});
