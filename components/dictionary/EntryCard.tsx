import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { TappableCard } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { LEVEL_TONES } from '@/components/core/looks';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import type { Entry } from '@/engine/search';
import { lemmaOf } from '@/engine/word';
import { useGo } from '@/lib/navigation';
import { useSavedWord } from '@/store/dictionary';
import { space, TAP_TARGET } from '@/theme';
import { SaveStar } from './SaveStar';

export function EntryCard({ entry }: { entry: Entry }) {
  const t = useT();
  const go = useGo();
  const isSaved = useSavedWord(entry.id) !== undefined;
  const lemma = lemmaOf(entry.id);
  const summary =
    entry.status === 'open'
      ? entry.word.definition
      : t(`word.${entry.status === 'locked' ? 'locked' : 'gone'}`);
  // A saved word always opens, since its note belongs to the player.
  const leadsToPremium = entry.status === 'locked' && !isSaved;

  return (
    <View style={styles.slot}>
      <TappableCard
        label={`${lemma}. ${summary}`}
        onPress={() =>
          leadsToPremium
            ? go.to('Premium', { categoryId: entry.categoryId })
            : go.to('WordDetail', { wordId: entry.id })
        }
        style={layout.tightStack}
      >
        <Text variant="heading" italian fitBeside={100} style={styles.lemma}>
          {lemma}
        </Text>
        <Text variant="small" color="muted" italian={entry.status === 'open'}>
          {summary}
        </Text>
        {entry.status !== 'removed' && (
          <View style={layout.wrap}>
            {entry.status === 'open' ? (
              <Tag tone={LEVEL_TONES[entry.word.level]} text={t(`level.${entry.word.level}`)} />
            ) : (
              <Tag icon="lock-closed" text={t('premium.title')} />
            )}
            <Text variant="caption" color="muted">
              {t(`category.${entry.categoryId}`)}
            </Text>
          </View>
        )}
      </TappableCard>
      <View style={styles.star}>{!leadsToPremium && <SaveStar wordId={entry.id} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  lemma: { marginRight: TAP_TARGET - space.sm },
  star: { position: 'absolute', top: space.sm, right: space.lg },
});
