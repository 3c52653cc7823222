import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { sharedEnd } from './text';

export const NOTE_LIMIT = 200;
/** Longer than any emoji. A pile of combining marks beyond it counts as several characters. */
const LONGEST_CHARACTER = 16;

const weightOf = (character: string) => Math.ceil(character.length / LONGEST_CHARACTER);

/** Characters as a reader counts them: a flag or a family emoji is one. */
export const noteLength = (note: string) =>
  [...splitGraphemes(note)].reduce((length, character) => length + weightOf(character), 0);

/** Fits an edit into the limit by shortening what was just added, never what was there. */
export function fitNote(before: string, edited: string) {
  if (noteLength(edited) <= NOTE_LIMIT) return edited;
  const characters = [...splitGraphemes(edited)];
  const tail = characters
    .splice(characters.length - sharedEnd([...splitGraphemes(before)], characters))
    .join('');
  let room = NOTE_LIMIT - noteLength(tail);
  return characters.filter((character) => (room -= weightOf(character)) >= 0).join('') + tail;
}
