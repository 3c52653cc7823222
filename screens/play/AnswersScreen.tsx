import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { List } from '@/components/core/List';
import { InnerHeader } from '@/components/core/InnerHeader';
import { AnswerCard } from '@/components/results/AnswerCard';
import { deckSourceOf } from '@/engine/round';
import { BANK_VERSION } from '@/lib/bank';
import { usePlay } from '@/store/round';
import { space } from '@/theme';

export function AnswersScreen() {
  const t = useT();
  const round = usePlay((play) => play.result?.round);
  if (!round) return null;
  const bankVersion = deckSourceOf(round)?.bankVersion ?? BANK_VERSION;
  return (
    <Frame
      holdsList
      header={
        <InnerHeader
          title={t('answers.title')}
          subtitle={t('answers.summary', { correct: round.correct, total: round.answers.length })}
        />
      }
    >
      <List
        data={round.answers}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.slot}>
            <AnswerCard answer={item} bankVersion={bankVersion} />
          </View>
        )}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter },
  slot: { paddingBottom: space.md },
});
