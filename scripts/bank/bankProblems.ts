import { isDeepStrictEqual } from 'node:util';
import { unlockedCategories } from '@/engine/access';
import type { Bank } from '@/engine/bank';
import { buildDeck } from '@/engine/deck';
import { createExclusionFinder } from '@/engine/exclusions';
import { blendsIn, fairDistractors } from '@/engine/question';
import {
  askableRelations,
  coreAnswers,
  LEVELS,
  PARTS_OF_SPEECH,
  type Category,
  type Word,
} from '@/engine/word';
import { allWords, type Manifest } from './bankFolder';
import { deckHash, describeCategory, oneWayPairs } from './derive';

const FLOORS = {
  lemmas: 5000,
  freeCategory: 850,
  themedCategory: 200,
  partOfSpeech: 30,
  distractors: 12,
};
const LEVEL_SHARE = { least: 0.25, most: 0.42 };
const STALE = 'is out of date; run npm run bank:build';

const about = (word: Word, problem: string) =>
  `words/${word.categoryId}.json: ${word.lemma}: ${problem}`;

function* categoryProblems(category: Category, words: readonly Word[]) {
  const file = `words/${category.id}.json`;
  const floor = category.free ? FLOORS.freeCategory : FLOORS.themedCategory;
  if (words.length < floor) yield `${file}: has ${words.length} words and needs ${floor}`;
  for (const pos of PARTS_OF_SPEECH) {
    const count = words.filter((word) => word.pos === pos).length;
    if (count > 0 && count < FLOORS.partOfSpeech) yield `${file}: has only ${count} of "${pos}"`;
  }
  for (const level of LEVELS) {
    const share = words.filter((word) => word.level === level).length / words.length;
    if (share < LEVEL_SHARE.least || share > LEVEL_SHARE.most) {
      yield `${file}: level ${level} is ${Math.round(share * 100)}% of the words`;
    }
  }
  for (const word of words)
    if (word.categoryId !== category.id) yield `${file}: ${word.lemma}: wrong categoryId`;
  if (category.free !== unlockedCategories(false).includes(category.id))
    yield `manifest.json: ${category.id}: wrong "free"`;
  if (!isDeepStrictEqual(category, describeCategory(category, words)))
    yield `manifest.json: ${category.id} ${STALE}`;
}

function* distractorProblems(word: Word, bank: Bank) {
  const fair = fairDistractors(word, bank);
  if (fair.length < FLOORS.distractors)
    yield about(word, `has only ${fair.length} fair distractors`);
  for (const relation of askableRelations(word)) {
    if (!coreAnswers(word, relation).some((answer) => blendsIn(answer, word, fair))) {
      yield about(word, `every core ${relation} would stand out among the options by its form`);
    }
  }
}

/** `mayRebuild` is for a bank with no other problem, since only that can yield a deck. */
export function* deckProblems(bank: Bank, manifest: Manifest, mayRebuild: boolean) {
  for (let version = 1; version <= manifest.version; version++) {
    if (deckHash(bank.deck(version)) !== manifest.deckHashes[version]) {
      yield `decks/${version}.json: does not match its recorded hash`;
    }
  }
  if (
    mayRebuild &&
    manifest.version > manifest.releasedVersion &&
    deckHash(buildDeck(bank)) !== manifest.deckHashes[manifest.version]
  ) {
    yield `decks/${manifest.version}.json ${STALE}`;
  }
}

/** What is wrong between entries, each of which is well formed. */
export function* bankProblems(bank: Bank, manifest: Manifest) {
  const words = allWords(bank);
  const lemmas = new Set(words.map((word) => word.lemma)).size;
  if (lemmas < FLOORS.lemmas) yield `words: ${lemmas} lemmas, and ${FLOORS.lemmas} are needed`;

  const ids = new Set<string>();
  for (const word of words) {
    if (ids.has(word.id)) yield about(word, 'its id is used twice');
    ids.add(word.id);
    yield* distractorProblems(word, bank);
  }
  for (const { word, relation, lacks } of oneWayPairs(words)) {
    yield about(word, `must accept "${lacks}", which has it as a core ${relation}`);
  }

  const exclusionsOf = createExclusionFinder(words);
  for (const category of manifest.categories) {
    yield* categoryProblems(category, bank.words(category.id));
    if (!isDeepStrictEqual(bank.exclusions(category.id), exclusionsOf(bank.words(category.id)))) {
      yield `exclusions/${category.id}.json ${STALE}`;
    }
  }
}
