import { sharedStart, withoutAccents } from './text';
import type { PartOfSpeech } from './word';

const SHORTEST_STEM = 4;

export const isReflexive = (text: string, pos: PartOfSpeech) =>
  pos === 'verb' && /rs(i|ene|ela)$/.test(text);

const stemOf = (text: string) => withoutAccents(text).replace(/([aei]r(e|si)|[aeiou]+)$/, '');

/** Whether a player would see one word inside the other, as in possibile and impossibile. */
export function sharesStem(a: string, b: string) {
  const [first, second] = [stemOf(a), stemOf(b)];
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  if (short.length < SHORTEST_STEM) return false;
  return long.includes(short) || sharedStart(first, second) > SHORTEST_STEM;
}
