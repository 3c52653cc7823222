import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Section } from '@/components/core/Section';
import { SaveStar } from '@/components/dictionary/SaveStar';
import { AnswerLine } from '@/components/game/AnswerLine';
import { useStart } from '@/components/play/useStart';
import type { Answer } from '@/engine/round';
import { practicePlan } from '@/store/plans';

export function MissedWords({ answers }: { answers: Answer[] }) {
  const t = useT();
  const start = useStart();
  const missed = new Map(
    answers.filter(({ correct }) => !correct).map((answer) => [answer.wordId, answer]),
  );
  if (missed.size === 0) return null;
  return (
    <Section title={t('results.missed')}>
      <Card>
        {[...missed.values()].map((answer) => (
          <View key={answer.wordId} style={layout.row}>
            <AnswerLine answer={answer} />
            <SaveStar wordId={answer.wordId} />
          </View>
        ))}
        <Button
          look="outline"
          icon="repeat"
          label={t('results.practise')}
          onPress={() => start(practicePlan([...missed.keys()]))}
        />
      </Card>
    </Section>
  );
}
