import * as fc from 'fast-check';
import { askAbout, fairDistractors } from '@/engine/question';
import { nextQuestion } from '@/engine/questionSource';
import { createRandom } from '@/engine/random';
import { CATEGORY_IDS, coreAnswers, listedWords, wordIdOf } from '@/engine/word';
import { bank } from '@/lib/bank';
import { createBank, createUnrelatedWords, createWord } from '../support/fixtureBank';
import { createLivesPlan } from '../support/roundDriver';

function generateWordIds(plan, questionCount, sourceBank = bank) {
  const wordIds = [];
  while (wordIds.length < questionCount)
    wordIds.push(nextQuestion(plan, wordIds, sourceBank).wordId);
  return wordIds;
}

describe('a question on any bundled word, with any seed', () => {
  const allWords = CATEGORY_IDS.flatMap((categoryId) => bank.words(categoryId));
  const samples = fc
    .sample(fc.tuple(fc.constantFrom(...allWords), fc.nat()), 400)
    .map(([word, seed]) => ({ word, question: askAbout(word, 4, bank, createRandom(seed)) }));
  const findDistractors = ({ options, answer, pos }) =>
    options.filter((option) => option !== answer).map((lemma) => bank.find(wordIdOf(lemma, pos)));

  test('has exactly one option from the lists of the word', () => {
    for (const { word, question } of samples) {
      const listedOptions = question.options.filter((option) => listedWords(word).includes(option));
      expect(listedOptions).toEqual([question.answer]);
    }
  });

  test('offers a core answer as the correct option', () => {
    for (const { word, question } of samples)
      expect(coreAnswers(word, question.relation)).toContain(question.answer);
  });

  test('has options that differ from each other and from the prompt', () => {
    for (const { question } of samples)
      expect(new Set([question.prompt, ...question.options]).size).toBe(5);
  });

  test('takes distractors from the same category and part of speech', () => {
    for (const { word, question } of samples) {
      for (const distractor of findDistractors(question))
        expect(distractor).toMatchObject({ categoryId: word.categoryId, pos: word.pos });
    }
  });

  test('has no distractor that lists the prompt', () => {
    for (const { word, question } of samples)
      expect(findDistractors(question).flatMap(listedWords)).not.toContain(word.lemma);
  });
});

test('excludes distractors within two links of the prompt', () => {
  const prompt = createWord('felice', { synonyms: ['contento'], antonyms: ['triste'] });
  const fixtureBank = createBank([
    prompt,
    createWord('lieto', { synonyms: ['contento'] }),
    createWord('gioioso', { synonyms: ['felice'] }),
    createWord('mesto', { synonyms: ['triste'] }),
    createWord('ruvido'),
  ]);
  expect(fairDistractors(prompt, fixtureBank).map(({ lemma }) => lemma)).toEqual(['ruvido']);
});

test('excludes distractors from the meaning field of the prompt', () => {
  const prompt = createWord('veloce', { field: 'speed' });
  const fixtureBank = createBank([
    prompt,
    createWord('celere', { field: 'speed' }),
    createWord('ruvido'),
  ]);
  expect(fairDistractors(prompt, fixtureBank).map(({ lemma }) => lemma)).toEqual(['ruvido']);
});

test('offers "calmo" once when two entries list it and it is also a headword', () => {
  const prompt = createWord('sereno', { synonyms: ['calmo'] });
  const fixtureBank = createBank([
    prompt,
    createWord('quieto', { synonyms: ['calmo'] }),
    createWord('calmo'),
    ...createUnrelatedWords(3),
  ]);
  const { options } = askAbout(prompt, 4, fixtureBank, createRandom(1));
  expect(options.sort()).toEqual(['calmo', 'parola0', 'parola1', 'parola2']);
});

test('prefers a core answer that does not share the stem of the prompt', () => {
  const prompt = createWord('lucente', { synonyms: ['rilucente', 'fulgido'], coreSynonyms: 2 });
  const fixtureBank = createBank([prompt, ...createUnrelatedWords(5)]);
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(askAbout(prompt, 4, fixtureBank, createRandom(seed)).answer).toBe('fulgido');
    }),
  );
});

test('repeats no word until the pool is exhausted', () => {
  const poolSize = 12;
  const fixtureBank = createBank(createUnrelatedWords(poolSize));
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const plan = createLivesPlan('medium', { seed });
      const wordIds = generateWordIds(plan, 2 * poolSize, fixtureBank);
      expect(new Set(wordIds.slice(0, poolSize)).size).toBe(poolSize);
      expect(new Set(wordIds.slice(poolSize)).size).toBe(poolSize);
    }),
  );
});

test('raises the level every 8 questions', () => {
  const levels = generateWordIds(createLivesPlan('easy'), 26).map((id) => bank.find(id).level);
  expect(levels.join('')).toBe('11111111222222223333333333');
});

test('skips open-ended words in Hard', () => {
  const fixtureBank = createBank([
    createWord('fare', { openEnded: true }),
    ...createUnrelatedWords(4),
  ]);
  expect(generateWordIds(createLivesPlan('hard'), 20, fixtureBank)).not.toContain('fare.adj');
});

test('draws from every selected category and from no other', () => {
  const plan = createLivesPlan('hard', { categoryIds: ['verbs', 'art'] });
  const categoryIds = generateWordIds(plan, 30).map((id) => bank.find(id).categoryId);
  expect(new Set(categoryIds)).toEqual(new Set(['verbs', 'art']));
});
