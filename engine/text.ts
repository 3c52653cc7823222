const PLAIN_VOWELS: [RegExp, string][] = [
  [/[àáâä]/g, 'a'],
  [/[èéêë]/g, 'e'],
  [/[ìíîï]/g, 'i'],
  [/[òóôö]/g, 'o'],
  [/[ùúûü]/g, 'u'],
];

export const withoutInvisibles = (text: string) =>
  text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');

export const trimPunctuation = (text: string) =>
  text.trim().replace(/^["«“(*]{1,3}|["»”)*.,;:!?]{1,3}$/g, '');

/** Typed text in the bank's own form: composed, lower case, single spaces, straight apostrophes. */
export const tidyTyping = (text: string) =>
  withoutInvisibles(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’‛ʼ′`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** Avoids `normalize` and `localeCompare`, which are slow on Hermes. Expects tidy text. */
export function withoutAccents(text: string) {
  if (!/[^a-z ,]/.test(text)) return text;
  return PLAIN_VOWELS.reduce(
    (plain, [accented, vowel]) => plain.replace(accented, vowel),
    text.replace(/'/g, ''),
  );
}

export function sharedStart(a: ArrayLike<string>, b: ArrayLike<string>) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

export function sharedEnd(a: ArrayLike<string>, b: ArrayLike<string>) {
  let length = 0;
  while (length < a.length && a[a.length - 1 - length] === b[b.length - 1 - length]) length++;
  return length;
}
