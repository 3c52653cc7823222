import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** Gives a whole number from 0 up to, and without, `bound`. */
export type Random = (bound: number) => number;

/** Each `stream` of a seed is its own sequence. Shared challenge codes depend on every step here. */
export function createRandom(seed: number, stream = 0): Random {
  const generator = xoroshiro128plusFromState([seed | 0, stream | 0, 0x6f737369, 0x61]);
  // Neighbouring seeds start out alike; a jump spreads their difference over the whole state.
  generator.jump();
  return (bound) => uniformInt(generator, 0, bound - 1);
}

export function itemAt<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item ${index} among ${items.length}`);
  return item;
}

export const pick = <T>(items: readonly T[], random: Random) => itemAt(items, random(items.length));

/** A longer sample from the same sequence starts with the shorter one. */
export function sample<T>(items: readonly T[], count: number, random: Random): T[] {
  const pool = [...items];
  const size = Math.min(count, pool.length);
  for (let index = 0; index < size; index++) {
    const other = index + random(pool.length - index);
    [pool[index], pool[other]] = [itemAt(pool, other), itemAt(pool, index)];
  }
  return pool.slice(0, size);
}

export const shuffle = <T>(items: readonly T[], random: Random) =>
  sample(items, items.length, random);

/** FNV-1a with a final mix: an unsigned 32-bit number that depends only on the text and the salt. */
export function hashText(text: string, salt = 0) {
  let hash = 0x811c9dc5 ^ salt;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 15)) >>> 0;
}
