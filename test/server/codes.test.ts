import * as fc from 'fast-check';
import { CROCKFORD_ALPHABET } from '@/engine/crockford';
import { DAY_MS } from '@/engine/days';
import { isRedeemable, mintCode } from '@/server/codes';
import { readSettings } from '@/server/settings';
import { TEST_SECRET } from '../support/promoServer';

const NOW = new Date('2027-01-01T12:00:00Z');
const rules = readSettings({ PROMO_SECRET: TEST_SECRET });

/** Generates valid codes with seeded serial numbers. */
const codeArbitrary = fc.uint8Array({ minLength: 5, maxLength: 5 }).map((serialBytes) => {
  jest.spyOn(require('node:crypto'), 'randomBytes').mockReturnValueOnce(serialBytes);
  return mintCode(TEST_SECRET);
});

test.each([
  ['as minted', (code) => code],
  ['in lower case', (code) => code.toLowerCase()],
  ['without hyphens', (code) => code.replaceAll('-', '')],
  ['with spaces and en dashes', (code) => ` ${code.replaceAll('-', ' – ')}\n`],
  ['with O for 0 and l for 1', (code) => code.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts any code %s', (_description, formatCode) => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(isRedeemable(formatCode(code), rules, NOW)).toBe(true);
    }),
  );
});

test('refuses any code with one altered symbol', () => {
  const symbolArbitrary = fc.constantFrom(...CROCKFORD_ALPHABET);
  fc.assert(
    fc.property(codeArbitrary, fc.nat(19), symbolArbitrary, (code, index, symbol) => {
      const symbols = [...code.replaceAll('-', '')];
      fc.pre(symbols[index] !== symbol);
      expect(isRedeemable(symbols.with(index, symbol).join(''), rules, NOW)).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

test('refuses any code signed with another secret', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(isRedeemable(code, { ...rules, secret: `${TEST_SECRET}2` }, NOW)).toBe(false);
    }),
  );
});

test('refuses any code listed in PROMO_REVOKED', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      const env = { PROMO_SECRET: TEST_SECRET, PROMO_REVOKED: ` ${code.toLowerCase()}, ` };
      expect(isRedeemable(code, readSettings(env), NOW)).toBe(false);
    }),
  );
});

test('a code expires at the end of its expiry day in UTC', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (dayOffset) => {
      const expiryDayStart = Date.UTC(2027, 0, 1 + dayOffset);
      const code = mintCode(TEST_SECRET, new Date(expiryDayStart));
      expect(isRedeemable(code, rules, new Date(expiryDayStart + DAY_MS - 1))).toBe(true);
      expect(isRedeemable(code, rules, new Date(expiryDayStart + DAY_MS))).toBe(false);
    }),
  );
});
