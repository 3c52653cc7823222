import { createHash } from 'node:crypto';
import type { Deck } from '@/engine/deck';
import { createRandom, sample } from '@/engine/random';
import {
  acceptedAnswers,
  coreAnswers,
  RELATIONS,
  wordIdOf,
  type Category,
  type Word,
} from '@/engine/word';

export const deckHash = (deck: Deck) =>
  createHash('sha256').update(JSON.stringify(deck)).digest('hex');

export function describeCategory(category: Category, words: readonly Word[]): Category {
  const educated = words.filter((word) => word.level === 2).map((word) => word.lemma);
  return {
    ...category,
    wordCount: words.length,
    sampleLemmas: sample(educated, 3, createRandom(1)),
  };
}

/** Core pairs of two headwords that only one of them accepts. */
export function oneWayPairs(words: readonly Word[]) {
  const byId = new Map(words.map((word) => [word.id, word]));
  return words.flatMap((word) =>
    RELATIONS.flatMap((relation) =>
      coreAnswers(word, relation).flatMap((answer) => {
        const other = byId.get(wordIdOf(answer, word.pos));
        const isOneWay = other && !acceptedAnswers(other, relation).includes(word.lemma);
        return isOneWay ? [{ word: other, relation, lacks: word.lemma }] : [];
      }),
    ),
  );
}
