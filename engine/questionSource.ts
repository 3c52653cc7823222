import type { Bank } from './bank';
import { dealQuestion } from './deck';
import { MODES } from './modes';
import { askAbout, type Question } from './question';
import { createRandom, pick, shuffle, type Random } from './random';
import type { RoundPlan } from './round';
import { LEVELS, type Word } from './word';

const QUESTIONS_PER_LEVEL = 8;

function nearestInLevel(words: Word[], level: number) {
  const distance = (word: Word) => Math.abs(word.level - level);
  const least = words.reduce((best, word) => Math.min(best, distance(word)), Infinity);
  return words.filter((word) => distance(word) === least);
}

/** Words from one category that this pass through the pool has not asked yet. */
function unaskedWords(plan: RoundPlan, asked: readonly string[], bank: Bank, random: Random) {
  const timesAsked = new Map<string, number>();
  let pass = 1;
  for (const wordId of asked) {
    const times = (timesAsked.get(wordId) ?? 0) + 1;
    timesAsked.set(wordId, times);
    pass = Math.max(pass, times);
  }
  const typed = MODES[plan.mode].options === 0;
  const isAskable = (word: Word) =>
    !(typed && word.openEnded) && word.id !== asked[asked.length - 1];

  for (const limit of [pass, pass + 1]) {
    // The category is drawn first, so that a question reads one file and not all fourteen.
    for (const categoryId of shuffle(plan.categoryIds, random)) {
      const words = bank
        .words(categoryId)
        .filter((word) => isAskable(word) && (timesAsked.get(word.id) ?? 0) < limit);
      if (words.length > 0) return words;
    }
  }
  return [];
}

/** The question that follows those on the `asked` word ids, or null when the plan has no more. */
export function nextQuestion(
  plan: RoundPlan,
  asked: readonly string[],
  bank: Bank,
): Question | null {
  const { source, seed } = plan;
  const index = asked.length;
  if (source.kind === 'deck') return dealQuestion(bank.deck(source.bankVersion), seed, index);

  const random = createRandom(seed, index);
  const ask = (word: Word) => askAbout(word, MODES[plan.mode].options, bank, random);
  if (source.kind === 'list') {
    const wordId = source.wordIds[index];
    const word = wordId && bank.find(wordId);
    return word ? ask(word) : null;
  }
  const level = Math.min(
    source.startLevel + Math.floor(index / QUESTIONS_PER_LEVEL),
    LEVELS.length,
  );
  const words = nearestInLevel(unaskedWords(plan, asked, bank, random), level);
  return words.length > 0 ? ask(pick(words, random)) : null;
}
