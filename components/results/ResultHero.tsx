import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Emblem, type EmblemLook } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { Pop } from '@/components/core/Pop';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import type { DuelResult } from '@/engine/challenges';
import { accuracy } from '@/engine/stats';
import type { Result } from '@/store/round';

const LOOKS = {
  won: { icon: 'trophy', gradient: 'gold' },
  tied: { icon: 'git-compare', gradient: 'indigo' },
  lost: { icon: 'flag', gradient: 'coral' },
  great: { icon: 'trophy', gradient: 'gold' },
  good: { icon: 'thumbs-up', gradient: 'brand' },
  poor: { icon: 'barbell', gradient: 'coral' },
} satisfies Record<string, EmblemLook>;

function moodOf(share: number) {
  if (share >= 0.85) return 'great';
  return share >= 0.5 ? 'good' : 'poor';
}

export function ResultHero({
  result: { round, isNewBest },
  duel,
}: {
  result: Result;
  duel: DuelResult | null;
}) {
  const t = useT();
  const mood = duel ?? moodOf(accuracy(round.correct, round.answers.length));
  return (
    <View style={[layout.centered, layout.stack]}>
      <Pop>
        <Emblem {...LOOKS[mood]} size={88} round />
      </Pop>
      <Text variant="title" heading={1} centered>
        {t(`results.title.${mood}`)}
      </Text>
      <View style={[layout.wrap, layout.centered]}>
        <Tag text={t(`mode.${round.mode}`)} />
        {isNewBest && (
          <Pop from={1.8}>
            <Tag tone="amber" icon="sparkles" text={t('results.newBest')} />
          </Pop>
        )}
      </View>
    </View>
  );
}
