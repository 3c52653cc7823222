import { dailySeed, freshSeed, wasStarted, type Deal } from '@/engine/challenges';
import type { LivesMode } from '@/engine/modes';
import { createRandom, shuffle } from '@/engine/random';
import type { Occasion, RoundPlan } from '@/engine/round';
import { startingLevel } from '@/engine/stats';
import { reviewWords, trainingWords, WORDS_TO_REVIEW } from '@/engine/training';
import { FREE_CATEGORY_IDS, type CategoryId } from '@/engine/word';
import { bank, BANK_VERSION } from '@/lib/bank';
import { today } from '@/lib/clock';
import { randomSeed } from '@/lib/entropy';
import { currentlyUnlocked, playableOf } from './access';
import { useChallenges } from './challenges';
import { savedWords } from './dictionary';
import { currentStats } from './profile';
import { useMemory } from './progress';

const newRandom = () => createRandom(randomSeed());
const learner = () => ({
  stats: currentStats(),
  memory: useMemory.getState().total,
  today: today(),
});

export function livesPlan(mode: LivesMode, wanted: readonly CategoryId[]): RoundPlan | null {
  const categoryIds = currentlyUnlocked().filter((id) => wanted.includes(id));
  if (categoryIds.length === 0) return null;
  return {
    mode,
    categoryIds,
    seed: randomSeed(),
    source: { kind: 'ladder', startLevel: startingLevel(currentStats()) },
  };
}

function listPlan(
  mode: 'training' | 'review',
  wordIds: string[],
  fromDictionary = false,
): RoundPlan | null {
  if (wordIds.length === 0) return null;
  const categoryIds = [
    ...new Set(wordIds.flatMap((wordId) => bank.find(wordId)?.categoryId ?? [])),
  ];
  return {
    mode,
    categoryIds,
    seed: randomSeed(),
    source: { kind: 'list', wordIds, fromDictionary },
  };
}

export const trainingPlan = () =>
  listPlan('training', trainingWords(learner(), currentlyUnlocked(), bank, newRandom()));

export function reviewPlan() {
  const playable = playableOf(savedWords().keys(), currentlyUnlocked());
  if (playable.length < WORDS_TO_REVIEW) return null;
  return listPlan('review', reviewWords(playable, learner(), newRandom()), true);
}

export const practicePlan = (wordIds: string[]) =>
  listPlan('review', shuffle(playableOf(new Set(wordIds), currentlyUnlocked()), newRandom()));

export const freshDeal = (): Deal => ({
  bankVersion: BANK_VERSION,
  seed: freshSeed(useChallenges.getState(), BANK_VERSION, newRandom()),
});

const dealFor = (occasion: Occasion): Deal =>
  occasion.kind === 'daily'
    ? { bankVersion: BANK_VERSION, seed: dailySeed(occasion.day) }
    : freshDeal();

export const timedPlan = (occasion: Occasion, deal = dealFor(occasion)): RoundPlan => ({
  mode: occasion.kind === 'solo' ? 'sixty' : 'challenge',
  categoryIds: [...FREE_CATEGORY_IDS],
  seed: deal.seed,
  source: {
    kind: 'deck',
    bankVersion: deal.bankVersion,
    occasion,
    replay: wasStarted(useChallenges.getState(), deal),
  },
});

/** Another round of the same sort, for those that start without a countdown. */
export function planLike({ mode, categoryIds, source }: RoundPlan) {
  if (source.kind !== 'list') return livesPlan(mode as LivesMode, categoryIds);
  if (mode === 'training') return trainingPlan();
  return (source.fromDictionary && reviewPlan()) || practicePlan(source.wordIds);
}
