import { acceptedAnswers, coreAnswers, listedWords, type Word } from '@/engine/word';
import type { References } from './references';

/** Where an entry and the references disagree. Each needs a judgement: either may be wrong. */
export function findingsFor(word: Word, references: References) {
  const synonyms = references.related(word.id, 'synonym');
  const antonyms = references.related(word.id, 'antonym');
  const listed = listedWords(word);
  return {
    unconfirmed:
      synonyms.size === 0 ? [] : coreAnswers(word, 'synonym').filter((core) => !synonyms.has(core)),
    opposite: [
      ...acceptedAnswers(word, 'synonym').filter((member) => antonyms.has(member)),
      ...acceptedAnswers(word, 'antonym').filter((member) => synonyms.has(member)),
    ],
    missing: [...synonyms]
      .filter(
        ([other, sources]) =>
          !listed.includes(other) && (sources > 1 || references.isCommon(other)),
      )
      .map(([other]) => other),
  };
}
