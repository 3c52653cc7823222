import { View } from 'react-native';
import { useAppearance, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Meter } from '@/components/core/Meter';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { dueDayOf, familiarityOf, isDue, strengthOf } from '@/engine/memory';
import { useToday } from '@/lib/appState';
import { formatDay } from '@/lib/dates';
import { useMemory } from '@/store/progress';

export function FamiliarityCard({ wordId }: { wordId: string }) {
  const t = useT();
  const { language } = useAppearance();
  const today = useToday();
  const trace = useMemory(({ total }) => total[wordId]);
  return (
    <Section title={t('word.familiarity')}>
      <Card>
        <View style={layout.spread}>
          <Text variant="label">{t(`familiarity.${familiarityOf(trace)}`)}</Text>
          {trace && (
            <Text variant="caption" color="muted">
              {isDue(trace, today)
                ? t('word.dueNow')
                : t('word.dueOn', { date: formatDay(dueDayOf(trace), language) })}
            </Text>
          )}
        </View>
        <Meter share={strengthOf(trace)} gradient="gold" />
      </Card>
    </Section>
  );
}
