import { StyleSheet, View } from 'react-native';
import { useColors, useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { RELATION_LOOKS } from '@/components/core/looks';
import { Text } from '@/components/core/Text';
import type { Question } from '@/engine/question';
import { radius, space } from '@/theme';

export function Prompt({ question }: { question: Question }) {
  const t = useT();
  const { relation, prompt, pos, example } = question;
  const { icon, tone } = RELATION_LOOKS[relation];
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View style={[layout.centered, styles.box, { backgroundColor }]}>
      <View style={layout.tightRow}>
        <Icon name={icon} color={tone} />
        <Text variant="strong" color={tone}>
          {t(`relation.${relation}`)}
        </Text>
      </View>
      <Text variant="headword" heading={1} italian centered fitBeside={64}>
        {prompt}
      </Text>
      <Text variant="caption" weight="medium" color="muted">
        {t(`pos.${pos}`)}
      </Text>
      {example && (
        <Text variant="small" italian centered fitBeside={64} style={styles.example}>
          {example}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a two-line example, so that the options stay put from question to question.
  box: { minHeight: 168, padding: space.gutter, borderRadius: radius.tile },
  example: { marginTop: space.sm },
});
