// Also runs on Hermes, so it imports nothing but the engine.
import { dealQuestion } from '../../engine/deck';

const CARDS_PER_LEVEL = 50;

const fixtureDeck = ['x', 'y', 'z'].map((levelPrefix) =>
  Array.from({ length: CARDS_PER_LEVEL }, (_, index) => [
    `${levelPrefix}${index}`,
    'adj',
    'adjectives',
    'synonym',
    ...'abcd',
  ]),
);

/** Returns the first 6 questions for `seed`, each as "prompt:options". */
export function formatQuestionSequence(seed: number) {
  return Array.from({ length: 6 }, (_, index) => dealQuestion(fixtureDeck, seed, index))
    .map(({ prompt, options }) => `${prompt}:${options.join('')}`)
    .join(' ');
}
