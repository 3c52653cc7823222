import { countWords, dueDayOf, familiarityOf, remember } from '@/engine/memory';
import { wordsDue } from '@/engine/stats';
import { FIRST_DAY } from '../support/roundDriver';

const WORD_ID = 'felice.adj';

const createAnswer = ({ optionCount = 4, ...overrides } = {}) => ({
  wordId: WORD_ID,
  correct: true,
  options: Array(optionCount).fill('option'),
  day: FIRST_DAY,
  ...overrides,
});
const getTrace = (...answers) => remember({}, answers)[WORD_ID];

test('an answer that is harder to guess gives a longer interval', () => {
  const getDueDay = (optionCount) => dueDayOf(getTrace(createAnswer({ optionCount })));
  expect(getDueDay(2)).toBeLessThan(getDueDay(4));
  expect(getDueDay(4)).toBeLessThan(getDueDay(0));
});

test('a missed word is due on the same day', () => {
  expect(dueDayOf(getTrace(createAnswer({ correct: false })))).toBe(FIRST_DAY);
});

test('repeating a word on one day does not master it', () => {
  expect(familiarityOf(getTrace(...Array(20).fill(createAnswer())))).toBe('learning');
});

describe('after correct answers on days 0, 3 and 17', () => {
  const answers = [0, 3, 17].map((offset) => createAnswer({ day: FIRST_DAY + offset }));

  test('the word is mastered', () => {
    expect(familiarityOf(getTrace(...answers))).toBe('mastered');
  });

  test('a wrong answer removes its mastered status', () => {
    const wrongAnswer = createAnswer({ correct: false, day: FIRST_DAY + 30 });
    expect(familiarityOf(getTrace(...answers, wrongAnswer))).toBe('missed');
  });
});

test('accepts an answer dated before the previous one', () => {
  const trace = getTrace(createAnswer(), createAnswer({ day: FIRST_DAY - 1 }));
  expect(familiarityOf(trace)).toBe('learning');
});

test('a word enters the due count on its due day', () => {
  const memory = remember({}, [createAnswer()]);
  const wordCounts = countWords(memory, FIRST_DAY);
  const dueDay = dueDayOf(memory[WORD_ID]);
  expect(wordsDue(wordCounts, dueDay - 1)).toBe(0);
  expect(wordsDue(wordCounts, dueDay)).toBe(1);
});
