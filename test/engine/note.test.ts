import * as fc from 'fast-check';
import { fitNote, noteLength } from '@/engine/note';

const FAMILY_EMOJI = '👨‍👩‍👧';

test.each([FAMILY_EMOJI, '🇮🇹', 'e\u0300'])('counts %s as one character', (text) => {
  expect(noteLength(text)).toBe(1);
});

test('truncates pasted text without splitting an emoji', () => {
  const prefix = 'a'.repeat(199);
  expect(fitNote('', prefix + FAMILY_EMOJI + FAMILY_EMOJI)).toBe(prefix + FAMILY_EMOJI);
});

test('truncates an insertion and keeps the text after it', () => {
  const [head, tail] = ['a'.repeat(99), 'b'.repeat(99)];
  expect(fitNote(head + tail, `${head}12345${tail}`)).toBe(`${head}12${tail}`);
});

test('returns at most 200 characters for any edit', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 180, size: 'max' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (note, insertedText) => {
      expect(noteLength(fitNote(note, insertedText + note))).toBeLessThanOrEqual(200);
    }),
  );
});
