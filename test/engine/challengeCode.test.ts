import * as fc from 'fast-check';
import { decodeChallenge, encodeChallenge, isChallengeLink } from '@/engine/challengeCode';
import { CROCKFORD_ALPHABET } from '@/engine/crockford';

const fieldsArbitrary = fc.record({
  seed: fc.nat(4095),
  bankVersion: fc.integer({ min: 1, max: 63 }),
  creatorScore: fc.nat(127),
});
const sampleCodes = fc.sample(fieldsArbitrary, 10_000).map(encodeChallenge);

function listSubstitutions(code) {
  return [...code].flatMap((_, index) =>
    [...CROCKFORD_ALPHABET].map((symbol) => code.slice(0, index) + symbol + code.slice(index + 1)),
  );
}

function listAdjacentSwaps(code) {
  return [0, 1, 2, 3, 4].map(
    (index) => code.slice(0, index) + code[index + 1] + code[index] + code.slice(index + 2),
  );
}

test('decoding reverses encoding', () => {
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(decodeChallenge(encodeChallenge(fields))).toEqual(fields);
    }),
  );
});

test.each([
  ['change of one character', listSubstitutions],
  ['swap of adjacent characters', listAdjacentSwaps],
])('rejects every %s in 10,000 codes', (_description, listVariants) => {
  const acceptedVariants = sampleCodes.flatMap((code) =>
    listVariants(code).filter((variant) => variant !== code && decodeChallenge(variant)),
  );
  expect(acceptedVariants).toEqual([]);
});

test('caps the score at 127', () => {
  const code = encodeChallenge({ seed: 1, bankVersion: 1, creatorScore: 200 });
  expect(decodeChallenge(code).creatorScore).toBe(127);
});

test.each([{ seed: 4096 }, { bankVersion: 0 }, { bankVersion: 64 }, { creatorScore: -1 }])(
  'refuses to encode %j',
  (overrides) => {
    const fields = { seed: 1, bankVersion: 1, creatorScore: 1, ...overrides };
    expect(() => encodeChallenge(fields)).toThrow(RangeError);
  },
);

test('the decoder does not throw on any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(() => decodeChallenge(text)).not.toThrow();
      expect(() => decodeChallenge(`ossia://challenge/${text}`)).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});

describe('the code 1184CQ', () => {
  const fields = { seed: 133, bankVersion: 1, creatorScore: 12 };

  test('is pinned, because shared codes must keep their meaning', () => {
    expect(encodeChallenge(fields)).toBe('1184CQ');
  });

  test.each([
    ['in lower case', '1184cq'],
    ['with spaces and hyphens', ' 118 - 4CQ\n'],
    ['with I and l for 1', 'Il84CQ'],
    ['in quotation marks', '"1184cq".'],
    ['after an upper-case label', 'CODE: 1184CQ'],
    ['as a link', 'ossia://challenge/1184CQ'],
    ['inside a sentence', 'Try to beat me! Code: 1184CQ.'],
    ['inside the share message', 'I scored 12. Code: 1184CQ\nossia://challenge/1184CQ'],
  ])('decodes %s', (_description, text) => {
    expect(decodeChallenge(text)).toEqual(fields);
  });
});

test('decodes the letter O as 0', () => {
  const fields = { seed: 0, bankVersion: 1, creatorScore: 0 };
  expect(decodeChallenge(encodeChallenge(fields).replaceAll('0', 'O'))).toEqual(fields);
});

test('a link with another scheme is not a challenge link', () => {
  expect(isChallengeLink('https://example.com/challenge/1184CQ')).toBe(false);
});
