import * as fc from 'fast-check';
import { buildDeck, dealQuestion } from '@/engine/deck';
import { FREE_CATEGORY_IDS } from '@/engine/word';
import { bank } from '@/lib/bank';
import { createBank, createUnrelatedWords, createWord } from '../support/fixtureBank';
import { formatQuestionSequence } from '../support/fixtureDeck';
import { isHermesAvailable, runOnHermes } from '../support/hermes';
import { createDeckPlan, playRound } from '../support/roundDriver';

const testOnHermes = isHermesAvailable ? test : test.skip;

// Shared codes depend on these sequences. They must never change.
describe.each([
  [0, 'x24:dcba x46:cbda y3:cbad x12:dcab y33:bdac z7:abcd'],
  [1, 'x17:cdba x10:bacd y46:bdac x39:cdab y18:adcb z34:dbac'],
  [2000, 'x19:cdab x8:dcab y26:dcba x48:cbda y37:adbc z40:bdca'],
  [4095, 'x37:acbd x25:dbac y36:dcba x40:adbc y24:cdba z20:bcad'],
])('seed %i', (seed, expectedSequence) => {
  test('deals its pinned sequence on V8', () => {
    expect(formatQuestionSequence(seed)).toBe(expectedSequence);
  });

  testOnHermes('deals its pinned sequence on Hermes', () => {
    const output = runOnHermes(`
      import { formatQuestionSequence } from './fixtureDeck';
      print(formatQuestionSequence(${seed}));
    `);
    expect(output).toBe(expectedSequence);
  });
});

describe('the bundled deck, with any seed', () => {
  function assertForAnySeed(checkQuestions) {
    fc.assert(
      fc.property(fc.nat(4095), (seed) =>
        checkQuestions(
          Array.from({ length: 127 }, (_, index) => dealQuestion(bank.deck(1), seed, index)),
        ),
      ),
      { numRuns: 25 },
    );
  }

  test('repeats no word in 127 questions', () => {
    assertForAnySeed((questions) => {
      expect(new Set(questions.map(({ wordId }) => wordId)).size).toBe(127);
    });
  });

  test('uses only the free categories', () => {
    assertForAnySeed((questions) => {
      for (const { categoryId } of questions) expect(FREE_CATEGORY_IDS).toContain(categoryId);
    });
  });
});

test('every seed has the same sequence of levels', () => {
  fc.assert(
    fc.property(fc.nat(4095), (seed) => {
      expect(formatQuestionSequence(seed).match(/[xyz]/g).join('')).toBe('xxyxyz');
    }),
  );
});

test('a version 1 code deals the same round after words are added, edited and removed', () => {
  const oldWords = createUnrelatedWords(30);
  const newWords = [
    createWord('nuovo'),
    ...oldWords.slice(10).map((word) => ({ ...word, synonyms: [`altro${word.lemma}`] })),
  ];
  const decks = [buildDeck(createBank(oldWords)), buildDeck(createBank(newWords))];
  const playDeck = (bankVersion, words) =>
    playRound(createDeckPlan({ bankVersion }), '+'.repeat(15), { bank: createBank(words, decks) })
      .answers;

  expect(playDeck(1, newWords)).toEqual(playDeck(1, oldWords));
  expect(playDeck(2, newWords)).not.toEqual(playDeck(1, oldWords));
});
