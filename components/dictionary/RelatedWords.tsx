import { StyleSheet, View } from 'react-native';
import { useColors, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { RELATION_LOOKS } from '@/components/core/looks';
import { Section } from '@/components/core/Section';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { acceptedAnswers, wordIdOf, type Relation, type Word } from '@/engine/word';
import { IN_ITALIAN } from '@/lib/accessibility';
import { bank } from '@/lib/bank';
import { useGo } from '@/lib/navigation';
import { radius, space } from '@/theme';

export function RelatedWords({ word, relation }: { word: Word; relation: Relation }) {
  const t = useT();
  const go = useGo();
  const { tone } = RELATION_LOOKS[relation];
  const backgroundColor = useColors()[`${tone}Fill`];
  const related = acceptedAnswers(word, relation);
  const withEntry = related.filter((lemma) => bank.find(wordIdOf(lemma, word.pos)));
  const others = related.filter((lemma) => !withEntry.includes(lemma));

  return (
    <Section title={t(`word.${relation}s`)}>
      <Card>
        {withEntry.length > 0 && (
          <View style={layout.wrap}>
            {withEntry.map((lemma) => (
              <Tappable
                {...IN_ITALIAN}
                key={lemma}
                label={lemma}
                onPress={() => go.push('WordDetail', { wordId: wordIdOf(lemma, word.pos) })}
                style={[layout.centered, styles.chip, { backgroundColor }]}
              >
                <Text variant="small" weight="semibold" color={tone} fitBeside={90}>
                  {lemma}
                </Text>
              </Tappable>
            ))}
          </View>
        )}
        {others.length > 0 && (
          <Text variant="small" italian fitBeside={66}>
            {others.join(', ')}
          </Text>
        )}
        {related.length === 0 && (
          <Text variant="small" color="muted">
            {t('word.noAntonyms')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.md, borderRadius: radius.field },
});
