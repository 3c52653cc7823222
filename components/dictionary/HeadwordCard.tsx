import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Gradient } from '@/components/core/Gradient';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import type { Entry } from '@/engine/search';
import { lemmaOf } from '@/engine/word';
import { usePronouncer } from '@/lib/speech';
import { radius, space } from '@/theme';

export function HeadwordCard({ entry }: { entry: Entry }) {
  const t = useT();
  const styles = useStyles();
  const pronounce = usePronouncer();
  const lemma = lemmaOf(entry.id);
  const word = entry.status === 'open' ? entry.word : null;
  return (
    <Gradient name="deep" style={[layout.stack, styles.card]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text
            variant="headword"
            color="white"
            heading={2}
            italian
            fitBeside={pronounce ? 136 : 80}
          >
            {lemma}
          </Text>
          {word && <Text color="white">{`${t(`pos.${word.pos}`)} · ${word.gloss}`}</Text>}
        </View>
        {pronounce && (
          <IconButton
            icon="volume-high"
            color="white"
            label={t('word.listen', { word: lemma })}
            onPress={() => pronounce(lemma)}
            style={styles.speaker}
          />
        )}
      </View>
      {entry.categoryId && (
        <View style={layout.wrap}>
          <Tag tone="glass" icon="folder-open-outline" text={t(`category.${entry.categoryId}`)} />

          {word && <Tag tone="glass" text={t(`level.${word.level}`)} />}
        </View>
      )}
    </Gradient>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.lg, borderRadius: 24 },
  speaker: { borderRadius: radius.circle, backgroundColor: colors.glass },
}));
