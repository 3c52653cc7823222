import * as fc from 'fast-check';
import { CATEGORY_IDS } from '@/engine/word';
import { createDeckPlan, createLivesPlan, FIRST_DAY, playRound } from './roundDriver';

const roundArbitrary = fc
  .record({
    mode: fc.constantFrom('easy', 'medium', 'hard', 'sixty'),
    categoryId: fc.constantFrom(...CATEGORY_IDS),
    seed: fc.nat(4095),
    pattern: fc.stringMatching(/^[+-]{1,8}$/),
    day: fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 20 }),
  })
  .map(({ mode, categoryId, seed, pattern, day }) => {
    const plan =
      mode === 'sixty'
        ? createDeckPlan({ seed })
        : createLivesPlan(mode, { seed, categoryIds: [categoryId] });
    return playRound(plan, pattern, { day });
  });

/** Finished rounds, each played through the reducer. */
export const historyArbitrary = fc.array(roundArbitrary, { minLength: 1, maxLength: 10 });
