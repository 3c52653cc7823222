import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import type { Answer } from '@/engine/round';
import { lemmaOf } from '@/engine/word';

/** A question in brief: its word, and the right answer. */
export function AnswerLine({ answer: { wordId, relation, expected } }: { answer: Answer }) {
  const t = useT();
  return (
    <View style={layout.fill}>
      <Text variant="strong" italian fitBeside={130}>
        {lemmaOf(wordId)}
      </Text>
      <Text variant="small" color="muted">
        {t(`answers.${relation}`)}{' '}
        <Text variant="small" weight="semibold" italian fitBeside={130}>
          {expected[0]}
        </Text>
      </Text>
    </View>
  );
}
