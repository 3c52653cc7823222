import { View } from 'react-native';
import { useCramped, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Emblem } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { Meter } from '@/components/core/Meter';
import { Text } from '@/components/core/Text';
import { nextMasteryGoal, type WordCounts } from '@/engine/stats';

export function MasteryCard({ words: { seen, mastered } }: { words: WordCounts }) {
  const t = useT();
  const cramped = useCramped();
  const goal = nextMasteryGoal(mastered);
  return (
    <Card>
      <View style={!cramped && layout.row}>
        {!cramped && <Emblem icon="ribbon" gradient="gold" size={44} round />}
        <View style={!cramped && layout.fill}>
          <Text variant="label">{t('home.mastered')}</Text>
          <Text variant="caption" color="muted">
            {seen === 0 ? t('home.nothingSeen') : t('home.learning', { count: seen - mastered })}
          </Text>
        </View>
        <Text variant="heading" color="green">{`${mastered} / ${goal}`}</Text>
      </View>
      <Meter share={mastered / goal} gradient="gold" />
    </Card>
  );
}
