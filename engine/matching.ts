import { sharedEnd, sharedStart, tidyTyping, withoutAccents } from './text';

export type Match =
  | { verdict: 'correct'; matched: string }
  | { verdict: 'wrong'; nearMiss?: { slip: 'accent' | 'letter'; meant: string } }
  | { verdict: 'empty' };

/** An accented vowel may be typed as the plain vowel and an apostrophe, but not the reverse. */
function spells(typed: string, answer: string) {
  let position = 0;
  for (const letter of answer) {
    const plain = withoutAccents(letter);
    if (typed.startsWith(letter, position)) position += letter.length;
    else if (plain !== letter && typed.startsWith(`${plain}'`, position)) position += 2;
    else return false;
  }
  return position === typed.length;
}

function isOneLetterOff(a: string, b: string) {
  const shared = Math.min(sharedStart(a, b) + sharedEnd(a, b), a.length, b.length);
  return Math.max(a.length, b.length) - shared === 1;
}

export function matchAnswer(typed: string, expected: readonly string[]): Match {
  // A trailing full stop is ignored: phone keyboards insert one for a double space.
  const text = tidyTyping(typed.replace(/\.\s*$/, ''));
  if (text === '') return { verdict: 'empty' };

  const matched = expected.find((answer) => spells(text, tidyTyping(answer)));
  if (matched) return { verdict: 'correct', matched };

  const plain = withoutAccents(text);
  const accentOff = expected.find((answer) => withoutAccents(answer) === plain);
  if (accentOff) return { verdict: 'wrong', nearMiss: { slip: 'accent', meant: accentOff } };
  const letterOff = expected.find((answer) => isOneLetterOff(withoutAccents(answer), plain));
  if (letterOff) return { verdict: 'wrong', nearMiss: { slip: 'letter', meant: letterOff } };
  return { verdict: 'wrong' };
}
