import { sharedEnd, sharedStart, withoutAccents } from './text';
import type { PartOfSpeech } from './word';

const SHORTEST_STEM = 4;

export const isReflexive = (text: string, pos: PartOfSpeech) =>
  pos === 'verb' && /rs(i|ene|ela)$/.test(text);

const stemOf = (text: string) =>
  withoutAccents(text).replace(
    /([aei]r(e|si)|[ai]mento|a?zione|[ai]bile|evole|ezza|[aeiou]+)$/,
    '',
  );

/** Whether a player would see one stem in both, as in includere and escludere. */
export function sharesStem(a: string, b: string) {
  const [first, second] = [stemOf(a), stemOf(b)];
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  if (short.length < SHORTEST_STEM) return false;
  return (
    long.includes(short) ||
    Math.max(sharedStart(first, second), sharedEnd(first, second)) >= SHORTEST_STEM
  );
}

/** Measures how far a word is from `answer` in length, and in how much it looks like `prompt`. */
export function createSpellingGap(prompt: string, answer: string) {
  const triples = Array.from(prompt.slice(2), (_, index) => prompt.slice(index, index + 3));
  const traits = [
    (text: string) => text.length / 6,
    (text: string) => Math.min(sharedStart(prompt, text), 3),
    (text: string) => Math.min(sharedEnd(prompt, text), 3),
    (text: string) => triples.filter((triple) => text.includes(triple)).length,
  ].map((measure) => ({ measure, ofAnswer: measure(answer) }));
  return (text: string) =>
    traits.reduce((gap, { measure, ofAnswer }) => gap + Math.abs(measure(text) - ofAnswer), 0);
}
