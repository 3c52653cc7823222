import definitions from '@/assets/badges.json';
import { totalCorrect, totalRounds, type Stats } from './stats';

/** A badge unlocks when the measure named by its rule reaches its threshold. */
const MEASURES = {
  rounds: totalRounds,
  trainingRounds: (stats) => stats.rounds.training ?? 0,
  reviewRounds: (stats) => stats.rounds.review ?? 0,
  correct: totalCorrect,
  synonyms: (stats) => stats.correctByRelation.synonym,
  antonyms: (stats) => stats.correctByRelation.antonym,
  answerStreak: (stats) => Math.max(0, ...Object.values(stats.bestStreaks)),
  hardStreak: (stats) => stats.bestStreaks.hard ?? 0,
  easyScore: (stats) => stats.bestScores.easy ?? 0,
  mediumScore: (stats) => stats.bestScores.medium ?? 0,
  sixtyScore: (stats) => stats.bestScores.sixty ?? 0,
  dayStreak: (stats) => stats.longestDayRun,
  dailies: (stats) => stats.dailiesPlayed,
  duelsWon: (stats) => stats.duelsWon,
  categories: (stats) => Object.keys(stats.categories).length,
  wordsSeen: (stats) => stats.words.seen,
  wordsMastered: (stats) => stats.words.mastered,
  wordsSaved: (_, savedWords) => savedWords,
} satisfies Record<string, (stats: Stats, savedWords: number) => number>;

export interface Badge {
  id: string;
  rule: keyof typeof MEASURES;
  threshold: number;
  icon: string;
  title: { en: string; it: string };
  condition: { en: string; it: string };
}

export const BADGES = definitions as Badge[];

export const badgeProgress = (badge: Badge, stats: Stats, savedWords: number) =>
  Math.min(MEASURES[badge.rule](stats, savedWords), badge.threshold);

export function unlockBadges(stats: Stats, savedWords: number, unlockedAt: number): Stats {
  const badges = { ...stats.badges };
  for (const badge of BADGES) {
    if (badgeProgress(badge, stats, savedWords) === badge.threshold)
      badges[badge.id] ??= unlockedAt;
  }
  return { ...stats, badges };
}
