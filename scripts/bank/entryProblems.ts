import * as v from 'valibot';
import {
  acceptedAnswers,
  coreAnswers,
  listedWords,
  RELATIONS,
  wordIdOf,
  type PartOfSpeech,
  type Word,
} from '@/engine/word';
import type { SpellChecker } from './spelling';
import { wordSchema } from './wordSchema';

const PARTICIPLE_VOWEL: Record<string, string> = { a: 'a', e: 'u', i: 'i' };

/** The regular forms in which a reader would spot `answer` inside a sentence. */
function visibleForms(answer: string, pos: PartOfSpeech): string[] {
  if (pos === 'verb') {
    const [, stem, vowel] = /^(.{3,})([aei])r(?:e|si)$/.exec(answer) ?? [];
    if (!stem || !vowel) return [answer];
    const participles = [...'oaie'].map((end) => `${stem}${PARTICIPLE_VOWEL[vowel]}t${end}`);
    return [answer, ...participles, `${stem}${vowel}va`, `${stem}${vowel}vano`];
  }
  if (answer.length < 5) return [answer];
  const endings = { o: pos === 'adj' ? 'aie' : 'i', a: 'e', e: 'i' }[answer.slice(-1)] ?? '';
  return [answer, ...[...endings].map((end) => answer.slice(0, -1) + end)];
}

function exampleShows(word: Word, answer: string) {
  const sentence = ` ${word.example.toLowerCase().replace(/[^a-zàèéìòù]+/g, ' ')} `;
  const ownForms = visibleForms(word.lemma, word.pos);
  return visibleForms(answer.replace(/'/g, ' '), word.pos).some(
    (form) => !ownForms.includes(form) && sentence.includes(` ${form} `),
  );
}

/** The words of a list member, without elided articles such as the d' of d'accordo. */
const spellableTokens = (member: string) =>
  member
    .replace(/[a-z]+'(?=[a-zàèéìòù])/g, '')
    .split(/[ '-]/)
    .filter(Boolean);

export const isWellFormed = (entry: unknown) => v.is(wordSchema, entry);

/** What is wrong with one entry, seen alone. */
export function entryProblems(entry: unknown, isSpelled: SpellChecker): string[] {
  const parsed = v.safeParse(wordSchema, entry);
  if (!parsed.success) {
    return parsed.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  }
  const word = parsed.output;
  const listed = listedWords(word);
  const problems: string[] = [];

  if (word.id !== wordIdOf(word.lemma, word.pos)) problems.push('id does not match lemma and pos');
  if (listed.includes(word.lemma)) problems.push('lists itself');
  listed.forEach((member, index) => {
    if (listed.indexOf(member) < index) problems.push(`"${member}" is listed twice`);
    if (exampleShows(word, member)) problems.push(`the example gives away "${member}"`);
  });
  for (const token of [word.lemma, ...listed].flatMap(spellableTokens)) {
    if (!isSpelled(token)) problems.push(`unknown spelling "${token}"`);
  }
  for (const relation of RELATIONS) {
    const size = acceptedAnswers(word, relation).length;
    const count = relation === 'synonym' ? word.coreSynonyms : word.coreAntonyms;
    if (count > size || (size > 0 && count === 0)) problems.push(`wrong core ${relation} count`);
    // Distractors are single words, so a phrase among the options would betray itself.
    if (coreAnswers(word, relation).some((answer) => /[ ']/.test(answer))) {
      problems.push(`a core ${relation} is a phrase`);
    }
  }
  return problems;
}
