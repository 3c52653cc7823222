import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { CROCKFORD_ALPHABET, tidyCode } from '../engine/crockford';
import { DAY_MS } from '../engine/days';

// 20 symbols of 5 bits: a random serial, the last valid day, and a 60-bit signature of both.
const SERIAL_SYMBOLS = 5;
const EXPIRY_SYMBOLS = 3;
const SIGNATURE_SYMBOLS = 12;
const BODY_SYMBOLS = SERIAL_SYMBOLS + EXPIRY_SYMBOLS;
const CODE_SHAPE = new RegExp(`^[${CROCKFORD_ALPHABET}]{${BODY_SYMBOLS + SIGNATURE_SYMBOLS}}$`);

const DAY_ZERO = Date.UTC(2020, 0, 1);
const NEVER = 0;

const spell = (values: Iterable<number>) =>
  [...values].map((value) => CROCKFORD_ALPHABET[value & 31]).join('');
const dayOf = (date: Date) => Math.floor((date.getTime() - DAY_ZERO) / DAY_MS);
const sign = (body: string, secret: string) =>
  spell(createHmac('sha256', secret).update(body).digest().subarray(0, SIGNATURE_SYMBOLS));

export const looksLikeCode = (tidied: string) => CODE_SHAPE.test(tidied);

/** With `expires`, the code works until the end of that day in UTC. */
export function mintCode(secret: string, expires?: Date) {
  const lastDay = expires ? dayOf(expires) : NEVER;
  if (expires && !(lastDay > NEVER && lastDay < 32 ** EXPIRY_SYMBOLS)) {
    throw new RangeError('The expiry date must fall between 2021 and 2108');
  }
  const body = spell([...randomBytes(SERIAL_SYMBOLS), lastDay >> 10, lastDay >> 5, lastDay]);
  return (body + sign(body, secret)).replace(/(.{4})(?=.)/g, '$1-');
}

export interface CodeRules {
  secret: string;
  revoked: ReadonlySet<string>;
}

export function isRedeemable(typed: string, { secret, revoked }: CodeRules, now: Date) {
  const code = tidyCode(typed);
  if (!looksLikeCode(code)) return false;
  const body = code.slice(0, BODY_SYMBOLS);
  if (!timingSafeEqual(Buffer.from(code.slice(BODY_SYMBOLS)), Buffer.from(sign(body, secret))))
    return false;
  const lastDay = [...body.slice(SERIAL_SYMBOLS)].reduce(
    (day, symbol) => day * 32 + CROCKFORD_ALPHABET.indexOf(symbol),
    0,
  );
  return !revoked.has(code) && (lastDay === NEVER || dayOf(now) <= lastDay);
}
