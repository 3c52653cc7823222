import { lastAnswer } from '@/engine/round';
import {
  createDeckPlan,
  createListPlan,
  createLivesPlan,
  RoundDriver,
} from '../support/roundDriver';

const startRound = (mode) => new RoundDriver(createLivesPlan(mode));

describe.each([
  { mode: 'easy', optionCount: 2, timeLimitMs: 30_000, lifeCount: 3 },
  { mode: 'medium', optionCount: 4, timeLimitMs: 20_000, lifeCount: 2 },
  { mode: 'hard', optionCount: 0, timeLimitMs: 30_000, lifeCount: 1 },
])('$mode', ({ mode, optionCount, timeLimitMs, lifeCount }) => {
  test(`offers ${optionCount} options`, () => {
    expect(startRound(mode).round.question.options).toHaveLength(optionCount);
  });

  test('accepts an answer 1 ms before the time limit', () => {
    const driver = startRound(mode);
    driver.answerQuestions('+', timeLimitMs - 1);
    expect(driver.round).toMatchObject({ correct: 1, livesLeft: lifeCount });
  });

  test('counts a timeout as a wrong answer', () => {
    const driver = startRound(mode);
    driver.advanceClocks(timeLimitMs);
    driver.dispatch('checkClock');
    expect(driver.round).toMatchObject({ wrong: 1, livesLeft: lifeCount - 1 });
    expect(lastAnswer(driver.round).given).toBeNull();
  });

  test(`finishes on wrong answer number ${lifeCount}`, () => {
    const driver = startRound(mode);
    driver.answerQuestions('-'.repeat(lifeCount - 1));
    expect(driver.round.state).toBe('running');
    driver.answerQuestions('-');
    expect(driver.round.state).toBe('finished');
  });
});

test.each([
  [0, 20],
  [1, 19],
  [3000, 19],
  [27_000, 11],
  [27_001, 10],
])('an Easy answer after %i ms scores %i points', (answerDelayMs, expectedScore) => {
  const driver = startRound('easy');
  driver.answerQuestions('+', answerDelayMs);
  expect(driver.round.score).toBe(expectedScore);
});

test('keeps the longest run of correct answers as the best streak', () => {
  const driver = startRound('easy');
  driver.answerQuestions('+-+++-++');
  expect(driver.round.bestStreak).toBe(3);
});

test('an empty Hard answer costs no life', () => {
  const driver = startRound('hard');
  driver.submitAnswer('\u00a0');
  expect(driver.round).toMatchObject({ answers: [], livesLeft: 1 });
});

test('ignores an answer addressed to the previous question', () => {
  const driver = startRound('easy');
  driver.answerQuestions('+');
  driver.dispatch('answer', { questionNumber: 1, given: driver.round.question.answer });
  expect(driver.round.answers).toHaveLength(1);
});

test('a round on a word list asks every word, whatever the mistakes', () => {
  const wordIds = ['felice.adj', 'veloce.adj', 'triste.adj', 'lesto.adj'];
  const driver = new RoundDriver(createListPlan('review', wordIds));
  driver.answerQuestions('----');
  expect(driver.round.answers.map(({ wordId }) => wordId)).toEqual(wordIds);
  expect(driver.round.state).toBe('finished');
});

describe('a 60-second round', () => {
  test('scores 1 point for each correct answer', () => {
    const driver = new RoundDriver(createDeckPlan());
    driver.answerQuestions('+----++');
    expect(driver.round).toMatchObject({ score: 3, state: 'running' });
  });

  test.each([
    { tapTimesMs: [0, 80, 600], expectedAnswerCount: 2 },
    // The ignored tap at 200 ms does not extend the guard.
    { tapTimesMs: [0, 200, 300], expectedAnswerCount: 2 },
  ])('counts taps at $tapTimesMs ms as 2 answers', ({ tapTimesMs, expectedAnswerCount }) => {
    const driver = new RoundDriver(createDeckPlan());
    for (const tapTimeMs of tapTimesMs) {
      driver.advanceClocks(tapTimeMs - driver.now.monotonic);
      driver.answerQuestion(true);
    }
    expect(driver.round.answers).toHaveLength(expectedAnswerCount);
  });

  test('ignores a tap at 60.05 s', () => {
    const driver = new RoundDriver(createDeckPlan());
    driver.answerQuestions('+', 60_050);
    expect(driver.round).toMatchObject({ state: 'finished', answers: [] });
  });
});

describe('pausing', () => {
  function pauseWith12SecondsLeft() {
    const driver = startRound('easy');
    driver.advanceClocks(18_000);
    driver.dispatch('pause');
    return driver;
  }

  test('resumes with the same time left after 9:59', () => {
    const driver = pauseWith12SecondsLeft();
    driver.advanceClocks(599_000);
    driver.dispatch('resume');
    expect(driver.round.state).toBe('running');
    expect(driver.getTimeLeftMs()).toBe(12_000);
  });

  test('abandons the round after 10:00 of device sleep', () => {
    const driver = pauseWith12SecondsLeft();
    driver.advanceWallClock(600_000);
    driver.dispatch('resume');
    expect(driver.round.state).toBe('abandoned');
  });

  test('ignores answers', () => {
    const driver = pauseWith12SecondsLeft();
    driver.answerQuestion(true);
    expect(driver.round.answers).toEqual([]);
  });

  test('during feedback leaves the next question its full time', () => {
    const driver = startRound('easy');
    driver.advanceClocks(29_000);
    driver.answerQuestion(true);
    driver.dispatch('pause');
    driver.advanceClocks(60_000);
    driver.dispatch('resume');
    driver.advanceClocks(5000);
    driver.dispatch('continue');
    expect(driver.round.wrong).toBe(0);
    expect(driver.getTimeLeftMs()).toBe(30_000);
  });
});

test('a change of system time does not affect the question timer', () => {
  const driver = startRound('easy');
  driver.advanceWallClock(3_600_000);
  driver.dispatch('checkClock');
  expect(driver.getTimeLeftMs()).toBe(30_000);
});

test.each([
  ['an Easy round with an answer', createLivesPlan('easy'), '+', 'finished'],
  ['an Easy round with no answer', createLivesPlan('easy'), '', 'abandoned'],
  ['a 60-second round', createDeckPlan(), '+', 'abandoned'],
  ['a review', createListPlan('review', ['felice.adj', 'veloce.adj']), '+', 'abandoned'],
])('leaving %s sets its final state', (_description, plan, pattern, expectedState) => {
  const driver = new RoundDriver(plan);
  driver.answerQuestions(pattern);
  driver.dispatch('leave');
  expect(driver.round.state).toBe(expectedState);
});
