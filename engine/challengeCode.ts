import { CROCKFORD_ALPHABET, tidyCode } from './crockford';
import { trimPunctuation } from './text';

export interface ChallengeFields {
  seed: number;
  bankVersion: number;
  creatorScore: number;
}

export const SEED_COUNT = 1 << 12;
const HIGHEST_VERSION = 63;
const HIGHEST_SCORE = 127;
const CODE_LENGTH = 6;
const LINK_PREFIX = 'ossia://challenge/';

/**
 * A sum in GF(32), modulo x⁵ + x² + 1, that weights each position by its own power of x.
 * That catches every changed character and every swap of two.
 */
const weightedSum = (symbols: number[]) =>
  symbols.reduce((sum, symbol) => (sum << 1) ^ (sum & 16 ? 0b100101 : 0) ^ symbol, 0);

const isWithin = (value: number, lowest: number, highest: number) =>
  Number.isInteger(value) && value >= lowest && value <= highest;

/** 30 bits: seed 12, bank version 6, score 7, check 5. */
export function encodeChallenge({ seed, bankVersion, creatorScore }: ChallengeFields): string {
  const score = Math.min(creatorScore, HIGHEST_SCORE);
  if (
    !isWithin(seed, 0, SEED_COUNT - 1) ||
    !isWithin(bankVersion, 1, HIGHEST_VERSION) ||
    !isWithin(score, 0, HIGHEST_SCORE)
  ) {
    throw new RangeError('The seed, bank version or score does not fit a challenge code');
  }
  const bits = (seed << 13) | (bankVersion << 7) | score;
  const symbols = [20, 15, 10, 5, 0].map((shift) => (bits >> shift) & 31);
  return [...symbols, weightedSum([...symbols, 0])]
    .map((symbol) => CROCKFORD_ALPHABET[symbol])
    .join('');
}

function readCode(text: string): ChallengeFields | null {
  const code = tidyCode(text);
  if (code.length !== CODE_LENGTH) return null;
  const symbols = [...code].map((character) => CROCKFORD_ALPHABET.indexOf(character));
  if (symbols.includes(-1) || weightedSum(symbols) !== 0) return null;
  const bits = symbols.slice(0, -1).reduce((all, symbol) => (all << 5) | symbol, 0);
  const bankVersion = (bits >> 7) & HIGHEST_VERSION;
  return bankVersion === 0
    ? null
    : { seed: bits >> 13, bankVersion, creatorScore: bits & HIGHEST_SCORE };
}

/** The code inside a link or a whole message, or else the text itself. */
export function codeIn(text: string) {
  const linked = /challenge\/([0-9a-z-]+)/i.exec(text)?.[1];
  // Inside a sentence only a lone word in capitals counts: one plain word in 32 passes the check.
  const [inCapitals, another] = new Set(text.match(/\b[0-9A-Z]{6}\b/g));
  return linked ?? (inCapitals && !another ? inCapitals : trimPunctuation(text));
}

export const decodeChallenge = (text: string) => readCode(codeIn(text));

export const challengeLink = (code: string) => LINK_PREFIX + code;

export const isChallengeLink = (text: string) => text.trim().toLowerCase().startsWith(LINK_PREFIX);
