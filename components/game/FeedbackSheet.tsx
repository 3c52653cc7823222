import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { TapShield } from '@/components/core/TapShield';
import { Text } from '@/components/core/Text';
import { SaveStar } from '@/components/dictionary/SaveStar';
import type { Question } from '@/engine/question';
import { DOUBLE_TAP_MS } from '@/engine/roundReducer';
import { useFeedbackAnswer } from '@/store/round';
import { radius, space } from '@/theme';
import { OtherAnswers, Verdict } from './Verdict';

function SheetContainer({ children }: { children: ReactNode }) {
  const colors = useColors();
  const answer = useFeedbackAnswer();
  const style = answer
    ? [styles.sheet, { backgroundColor: colors[`${markLook(answer.correct).tone}Fill`] }]
    : styles.hidden;
  return (
    <View style={style}>
      {children}
      {answer && <TapShield ms={DOUBLE_TAP_MS} />}
    </View>
  );
}

interface Props {
  question: Question;
  isLast: boolean;
  onContinue: () => void;
}

/** Stays mounted and hidden while a question is open, so that an answer renders only the verdict. */
export function FeedbackSheet({ question, isLast, onContinue }: Props) {
  const t = useT();
  return (
    <SheetContainer>
      <ScrollView
        key={question.wordId}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.lines}
      >
        <View style={layout.row}>
          <Verdict question={question} />
          <SaveStar wordId={question.wordId} />
        </View>
        <Text variant="small" italian fitBeside={32}>
          {`${question.prompt}: ${question.definition}`}
        </Text>
        <OtherAnswers question={question} />
      </ScrollView>
      <Button label={t(isLast ? 'feedback.seeResults' : 'common.continue')} onPress={onContinue} />
    </SheetContainer>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  lines: { gap: space.sm },
  sheet: {
    maxHeight: '55%',
    gap: space.md,
    padding: space.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
