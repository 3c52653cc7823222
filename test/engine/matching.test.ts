import * as fc from 'fast-check';
import { matchAnswer } from '@/engine/matching';
import { bank } from '@/lib/bank';

test.each([
  ['surrounding spaces and a capital', ' Felice ', 'felice'],
  ['a straight apostrophe for the accent', "felicita'", 'felicità'],
  ['a curly apostrophe for the accent', 'felicita’', 'felicità'],
  ['an apostrophe for an acute accent', "poiche'", 'poiché'],
  ['a real final apostrophe', "un po'", "un po'"],
  ['a curly apostrophe inside a phrase', 'd’accordo', "d'accordo"],
  ['a combining accent', 'citta\u0300', 'città'],
  ['upper case with an accent', 'CITTÀ', 'città'],
  ['a no-break space between words', ' Di\u00a0 rado ', 'di rado'],
  ['a zero-width space', 'fe\u200blice', 'felice'],
  ['the full stop that a double space inserts', 'felice. ', 'felice'],
  ['a trailing full stop', 'felice.', 'felice'],
])('accepts %s', (_description, typed, expected) => {
  expect(matchAnswer(typed, ['altro', expected])).toEqual({
    verdict: 'correct',
    matched: expected,
  });
});

test.each([
  ['citta', 'città'],
  ['cittá', 'città'],
  ['un pò', "un po'"],
])('rejects %s for %s as an accent error', (typed, expected) => {
  expect(matchAnswer(typed, [expected])).toEqual({
    verdict: 'wrong',
    nearMiss: { slip: 'accent', meant: expected },
  });
});

test.each(['felise', 'felic', 'fellice'])('rejects %s as one letter off', (typed) => {
  expect(matchAnswer(typed, ['felice'])).toEqual({
    verdict: 'wrong',
    nearMiss: { slip: 'letter', meant: 'felice' },
  });
});

test('rejects an unrelated word without a near miss', () => {
  expect(matchAnswer('tavolo', ['felice'])).toEqual({ verdict: 'wrong' });
});

test.each(['', '   ', '\u00a0', '\u200b'])('treats %j as empty', (typed) => {
  expect(matchAnswer(typed, ['felice'])).toEqual({ verdict: 'empty' });
});

test('accepts "lesto" for "veloce", because "lesto" lists it', () => {
  expect(bank.find('lesto.adj').synonyms).toContain('veloce');
  expect(matchAnswer('lesto', bank.find('veloce.adj').synonyms).verdict).toBe('correct');
});

test('never accepts text when no answer is expected', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      expect(matchAnswer(typed, []).verdict).not.toBe('correct');
    }),
  );
});
