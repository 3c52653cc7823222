import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BadgeSlot } from '@/components/badges/BadgeSlot';
import { BadgeSummary } from '@/components/badges/BadgeSummary';
import { useBadgeStandings } from '@/components/badges/useBadgeStandings';
import { useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Frame } from '@/components/core/Frame';
import { List } from '@/components/core/List';
import { GradientHeader } from '@/components/core/GradientHeader';
import { Meter } from '@/components/core/Meter';
import { Text } from '@/components/core/Text';
import { space } from '@/theme';

const COLUMN_COUNT = 5;

export function BadgesScreen() {
  const t = useT();
  const standings = useBadgeStandings();
  const [chosenId, setChosenId] = useState<string>();
  const earned = standings.filter((standing) => standing.earned).length;
  const nearest = standings.reduce((best, next) =>
    best.earned || (!next.earned && next.share > best.share) ? next : best,
  );
  const chosen = standings.find(({ badge }) => badge.id === chosenId) ?? nearest;

  return (
    <Frame
      cap="deep"
      holdsList
      footer={
        <Card style={styles.panel}>
          <ScrollView tabIndex={0} aria-live="polite" contentContainerStyle={styles.detail}>
            <BadgeSummary badge={chosen.badge} earned={chosen.earned} />
            <Meter share={chosen.share} gradient="gold" />
            <Text variant="caption" weight="semibold" color={chosen.earned ? 'green' : 'muted'}>
              {chosen.status}
            </Text>
          </ScrollView>
        </Card>
      }
    >
      <List
        data={standings}
        numColumns={COLUMN_COUNT}
        // Renders all rows in one layout pass instead of two rows a pass.
        overrideProps={{ initialDrawBatchSize: Math.ceil(standings.length / COLUMN_COUNT) }}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <BadgeSlot standing={item} chosen={item === chosen} onChoose={setChosenId} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <GradientHeader
              title={t('tabs.Badges')}
              subtitle={t(earned === 0 ? 'badges.none' : 'badges.earned', {
                earned,
                total: standings.length,
              })}
              icon="medal-outline"
            />
          </View>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md },
  header: { marginHorizontal: -space.md, marginBottom: space.md },
  panel: { maxHeight: '45%', marginHorizontal: space.gutter, marginVertical: space.sm },
  detail: { gap: space.sm },
});
