import * as fc from 'fast-check';
import { MODES } from '@/engine/modes';
import { isOver, questionNumber, recordOf } from '@/engine/round';
import { sum } from '@/engine/stats';
import { chooseAnswer, createDeckPlan, createLivesPlan, RoundDriver } from '../support/roundDriver';

const planArbitrary = fc
  .tuple(fc.constantFrom('easy', 'medium', 'hard', 'sixty'), fc.nat(4095))
  .map(([mode, seed]) =>
    mode === 'sixty'
      ? createDeckPlan({ seed })
      : createLivesPlan(mode, { seed, categoryIds: ['emotions'] }),
  );

const eventArbitrary = fc.record({
  type: fc.oneof(
    { arbitrary: fc.constantFrom('answer', 'continue'), weight: 40 },
    { arbitrary: fc.constantFrom('checkClock', 'pause', 'resume', 'resume'), weight: 12 },
    { arbitrary: fc.constant('leave'), weight: 1 },
  ),
  delayMs: fc.oneof(
    { arbitrary: fc.nat(2000), weight: 30 },
    { arbitrary: fc.constantFrom(20_000, 30_000, 600_000), weight: 1 },
  ),
  isCorrect: fc.constantFrom(true, true, true, false),
  questionOffset: fc.constantFrom(0, 0, 0, -1, 1),
});

/** Returns the state of the round before the first event and after each one. */
function applyEvents(plan, events) {
  const driver = new RoundDriver(plan);
  const states = [driver.round];
  for (const { type, delayMs, isCorrect, questionOffset } of events) {
    driver.advanceClocks(delayMs);
    driver.dispatch(type, {
      questionNumber: questionNumber(driver.round) + questionOffset,
      given: chooseAnswer(driver.round.question, isCorrect),
    });
    states.push(driver.round);
  }
  return states;
}

function assertForAnyEvents(checkStates) {
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(planArbitrary, eventsArbitrary, (plan, events) =>
      checkStates(applyEvents(plan, events)),
    ),
  );
}

test('the score is the sum of the points of the answers', () => {
  assertForAnyEvents((states) => {
    const { score, answers } = states.at(-1);
    expect(score).toBe(sum(answers.map(({ points }) => points)));
  });
});

test('no question is answered twice', () => {
  assertForAnyEvents((states) => {
    const wordIds = states.at(-1).answers.map(({ wordId }) => wordId);
    expect(new Set(wordIds).size).toBe(wordIds.length);
  });
});

test('each wrong answer costs one life, down to 0', () => {
  assertForAnyEvents((states) => {
    const { mode, livesLeft, answers } = states.at(-1);
    fc.pre(livesLeft !== null);
    const wrongCount = answers.filter(({ correct }) => !correct).length;
    expect(livesLeft).toBe(MODES[mode].lives - wrongCount);
    expect(livesLeft).toBeGreaterThanOrEqual(0);
  });
});

test('the record of a round does not change once the round is over', () => {
  assertForAnyEvents((states) => {
    const firstEndedState = states.find(isOver);
    fc.pre(firstEndedState !== undefined);
    expect(recordOf(states.at(-1))).toEqual(recordOf(firstEndedState));
  });
});
