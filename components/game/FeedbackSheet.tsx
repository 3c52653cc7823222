import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { TapShield } from '@/components/core/TapShield';
import { Text } from '@/components/core/Text';
import { SaveStar } from '@/components/dictionary/SaveStar';
import { matchAnswer } from '@/engine/matching';
import type { Question } from '@/engine/question';
import type { Answer } from '@/engine/round';
import { DOUBLE_TAP_MS } from '@/engine/roundReducer';
import { useAnnouncement } from '@/lib/accessibility';
import type { Translate } from '@/lib/language';
import { radius, space } from '@/theme';

const OTHERS_SHOWN = 4;

/** The verdict, and the accepted answer that is closest to what the player gave. */
function explain(question: Question, { given, correct, points }: Answer, t: Translate) {
  if (given === null) return { verdict: t('feedback.timeUp'), shown: question.answer };
  const match = matchAnswer(given, question.accepted);
  if (correct && match.verdict === 'correct')
    return { verdict: t('feedback.correct', { points }), shown: match.matched };
  const nearMiss = match.verdict === 'wrong' && question.options.length === 0 && match.nearMiss;
  if (nearMiss) return { verdict: t(`feedback.${nearMiss.slip}`), shown: nearMiss.meant };
  return { verdict: t('feedback.wrong'), shown: question.answer };
}

interface Props {
  question: Question;
  answer: Answer;
  isLast: boolean;
  onContinue: () => void;
  onLayout?: () => void;
}

export function FeedbackSheet({ question, answer, isLast, onContinue, onLayout }: Props) {
  const t = useT();
  const { icon, tone } = markLook(answer.correct);
  const backgroundColor = useColors()[`${tone}Fill`];
  const { verdict, shown } = explain(question, answer, t);
  const others = question.accepted.filter((other) => other !== shown).slice(0, OTHERS_SHOWN);
  useAnnouncement(`${verdict}. ${t('feedback.answer')} ${shown}`);

  return (
    <View onLayout={onLayout} style={[styles.sheet, { backgroundColor }]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.lines}>
        <View style={layout.row}>
          <Icon name={icon} size={28} color={tone} />
          <View role="alert" style={layout.fill}>
            <Text variant="heading" color={tone}>
              {verdict}
            </Text>
            <Text variant="small" color={tone}>
              {t('feedback.answer')}{' '}
              <Text variant="label" color={tone} italian fitBeside={120}>
                {shown}
              </Text>
            </Text>
          </View>
          <SaveStar wordId={question.wordId} />
        </View>
        <Text
          variant="small"
          italian
          fitBeside={32}
        >{`${question.prompt}: ${question.definition}`}</Text>
        {others.length > 0 && (
          <Text variant="small" color="muted">
            {t('feedback.alsoAccepted')}{' '}
            <Text variant="small" color="muted" italian>
              {others.join(', ')}
            </Text>
          </Text>
        )}
      </ScrollView>
      <Button label={t(isLast ? 'feedback.seeResults' : 'common.continue')} onPress={onContinue} />
      <TapShield ms={DOUBLE_TAP_MS} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  sheet: {
    maxHeight: '55%',
    gap: space.md,
    padding: space.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
