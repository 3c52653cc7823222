import * as fc from 'fast-check';
import { remember } from '@/engine/memory';
import { createRandom } from '@/engine/random';
import { EMPTY_STATS } from '@/engine/stats';
import { reviewWords, trainingWords, weakestCategories } from '@/engine/training';
import { CATEGORY_IDS, FREE_CATEGORY_IDS } from '@/engine/word';
import { bank } from '@/lib/bank';
import { FIRST_DAY } from '../support/roundDriver';

const verbIds = bank.words('verbs').map(({ id }) => id);

const stats = {
  ...EMPTY_STATS,
  categories: {
    adjectives: { attempts: 10, correct: 9 },
    verbs: { attempts: 10, correct: 3 },
    nouns: { attempts: 10, correct: 5 },
    art: { attempts: 20, correct: 8 },
  },
};

function createLearner({ missedIds = [], knownIds = [] } = {}) {
  const answers = [...missedIds, ...knownIds].map((wordId) => ({
    wordId,
    correct: knownIds.includes(wordId),
    options: [],
    day: FIRST_DAY,
  }));
  return { stats, memory: remember({}, answers), today: FIRST_DAY };
}

const getWeakestIds = (categories, unlockedIds) =>
  weakestCategories({ ...EMPTY_STATS, categories }, unlockedIds).map((row) => row.categoryId);

describe('the weakest categories', () => {
  test('are ranked by accuracy', () => {
    expect(getWeakestIds(stats.categories, CATEGORY_IDS)).toEqual(['verbs', 'art', 'nouns']);
  });

  test('exclude locked categories', () => {
    expect(getWeakestIds(stats.categories, FREE_CATEGORY_IDS)).not.toContain('art');
  });

  test('are ranked by fewest attempts below 10 attempts', () => {
    const categories = {
      adjectives: { attempts: 9, correct: 0 },
      verbs: { attempts: 2, correct: 2 },
    };
    expect(getWeakestIds(categories, FREE_CATEGORY_IDS)).toEqual(['nouns', 'verbs', 'adjectives']);
  });
});

describe('Smart Training', () => {
  const selectWords = (learner) => trainingWords(learner, FREE_CATEGORY_IDS, bank, createRandom(1));

  test.each([
    ['Premium', CATEGORY_IDS, ['verbs', 'art', 'nouns']],
    ['free', FREE_CATEGORY_IDS, ['verbs', 'nouns']],
  ])('takes 11 of 15 words from the weakest categories (%s)', (_tier, unlockedIds, weakIds) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const wordIds = trainingWords(createLearner(), unlockedIds, bank, createRandom(seed));
        const weakWordIds = wordIds.filter((id) => weakIds.includes(bank.find(id).categoryId));
        expect(new Set(wordIds).size).toBe(15);
        expect(weakWordIds).toHaveLength(11);
      }),
    );
  });

  test('includes the missed words', () => {
    const missedIds = verbIds.slice(0, 5);
    expect(selectWords(createLearner({ missedIds }))).toEqual(expect.arrayContaining(missedIds));
  });

  test('keeps room for new words when many are due', () => {
    const missedIds = FREE_CATEGORY_IDS.flatMap((id) => bank.words(id).slice(0, 50)).map(
      ({ id }) => id,
    );
    const wordIds = selectWords(createLearner({ missedIds }));
    expect(wordIds.filter((id) => !missedIds.includes(id))).toHaveLength(3);
  });

  test('skips words that are not due', () => {
    const wordIds = selectWords(createLearner({ knownIds: verbIds }));
    expect(wordIds.filter((id) => verbIds.includes(id))).toEqual([]);
  });
});

describe('Review', () => {
  test('takes the 10 saved words most at risk', () => {
    const [knownIds, missedIds] = [verbIds.slice(0, 20), verbIds.slice(20, 30)];
    const learner = createLearner({ knownIds, missedIds });
    const wordIds = reviewWords([...knownIds, ...missedIds], learner, createRandom(1));
    expect(new Set(wordIds)).toEqual(new Set(missedIds));
  });

  test('cycles through 4 saved words to fill 10 questions', () => {
    const wordIds = reviewWords(verbIds.slice(0, 4), createLearner(), createRandom(1));
    expect(wordIds.map((id) => wordIds.indexOf(id))).toEqual([0, 1, 2, 3, 0, 1, 2, 3, 0, 1]);
  });
});
