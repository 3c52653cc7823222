import type { Bank } from './bank';
import { hashText, pick, shuffle, type Random } from './random';
import {
  acceptedAnswers,
  askableRelations,
  coreAnswers,
  type CategoryId,
  type PartOfSpeech,
  type Relation,
  type Word,
} from './word';
import { createSpellingGap, isReflexive, sharesStem } from './wordForm';

export interface Question {
  wordId: string;
  prompt: string;
  pos: PartOfSpeech;
  categoryId: CategoryId;
  relation: Relation;
  /** Null in 60-second rounds, which leave no time to read. */
  definition: string | null;
  example: string | null;
  /** Empty when the answer is typed. */
  options: string[];
  answer: string;
  accepted: string[];
}

/** What counts against a fair distractor. Luck adds up to 100, so only the larger costs always win. */
const COSTS = {
  otherVerbForm: 10_000,
  farFromPromptLevel: 1000,
  sameFieldAsAnother: 500,
  spelling: 35,
  levelFromAnswer: 30,
};

export function fairDistractors(word: Word, bank: Bank): Word[] {
  const category = bank.words(word.categoryId);
  const tooClose = new Set(bank.exclusions(word.categoryId)[category.indexOf(word)]);
  return category.filter(
    (other, position) =>
      other.pos === word.pos && other.field !== word.field && !tooClose.has(position),
  );
}

/** False when `answer` would be the only reflexive verb on offer, or the only plain one. */
export const blendsIn = (answer: string, word: Word, distractors: readonly Word[]) =>
  distractors.some(({ lemma }) => isReflexive(lemma, word.pos) === isReflexive(answer, word.pos));

function preferring<T>(items: T[], isPreferred: (item: T) => boolean) {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}

/** Ranks distractors so that neither level nor spelling sets the answer apart. Lower is better. */
function createMismatchScale(word: Word, answer: string, bank: Bank) {
  const spellingGap = createSpellingGap(word.lemma, answer);
  const reflexive = isReflexive(answer, word.pos);
  const answerLevel = bank.words(word.categoryId).find(({ lemma }) => lemma === answer)?.level;
  return ({ lemma, level }: Word) =>
    (isReflexive(lemma, word.pos) === reflexive ? 0 : COSTS.otherVerbForm) +
    (Math.abs(level - word.level) > 1 ? COSTS.farFromPromptLevel : 0) +
    (answerLevel ? COSTS.levelFromAnswer * Math.abs(level - answerLevel) : 0) +
    COSTS.spelling * spellingGap(lemma);
}

function chooseOptions(word: Word, relation: Relation, count: number, bank: Bank, random: Random) {
  const fair = fairDistractors(word, bank);
  const blending = preferring(coreAnswers(word, relation), (core) => blendsIn(core, word, fair));
  const answer = pick(
    preferring(blending, (core) => !sharesStem(core, word.lemma)),
    random,
  );

  const mismatch = createMismatchScale(word, answer, bank);
  // Luck goes by id, not by position, so correcting one entry leaves the rest of the deck as it was.
  const salt = random(2 ** 31);
  const luck = ({ id }: Word) => (hashText(id, salt) % 100_000) / 1000;
  let candidates = fair.map((other) => ({ other, cost: mismatch(other) + luck(other) }));
  const options = [answer];
  while (options.length < count) {
    const best = candidates.reduce((a, b) => (b.cost < a.cost ? b : a));
    options.push(best.other.lemma);
    candidates = candidates.filter((candidate) => candidate !== best);
    // Two distractors that mean the same would rule each other out.
    for (const rest of candidates)
      if (rest.other.field === best.other.field) rest.cost += COSTS.sameFieldAsAnother;
  }
  return { answer, options: shuffle(options, random) };
}

export function askAbout(word: Word, optionCount: number, bank: Bank, random: Random): Question {
  const relation = pick(askableRelations(word), random);
  return {
    wordId: word.id,
    prompt: word.lemma,
    pos: word.pos,
    categoryId: word.categoryId,
    relation,
    definition: word.definition,
    example: word.example,
    accepted: acceptedAnswers(word, relation),
    ...(optionCount === 0
      ? { answer: pick(coreAnswers(word, relation), random), options: [] }
      : chooseOptions(word, relation, optionCount, bank, random)),
  };
}
