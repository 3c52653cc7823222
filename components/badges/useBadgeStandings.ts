import { useAppearance, useT } from '@/components/core/appearance';
import { badgeProgress, BADGES } from '@/engine/badges';
import { formatDate } from '@/lib/dates';
import { useDictionary } from '@/store/dictionary';
import { useDeferredStats } from '@/store/profile';

export function useBadgeStandings() {
  const t = useT();
  const { language } = useAppearance();
  const stats = useDeferredStats();
  const savedWords = useDictionary(({ saved }) => saved.size);
  return BADGES.map((badge) => {
    const unlockedAt = stats.badges[badge.id];
    const progress = badgeProgress(badge, stats, savedWords);
    const earned = unlockedAt !== undefined;
    const lockedKey = progress < badge.threshold ? 'badges.progress' : 'badges.pending';
    const status = earned
      ? t('badges.earnedOn', { date: formatDate(unlockedAt, language) })
      : t(lockedKey, { progress, threshold: badge.threshold });
    const spoken = `${badge.title[language]}. ${badge.condition[language]} ${status}`;
    return { badge, earned, status, spoken, share: earned ? 1 : progress / badge.threshold };
  });
}

export type BadgeStanding = ReturnType<typeof useBadgeStandings>[number];
