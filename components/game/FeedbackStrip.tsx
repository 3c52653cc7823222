import { StyleSheet, View } from 'react-native';
import { useColors, useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { SaveStar } from '@/components/dictionary/SaveStar';
import type { Answer } from '@/engine/round';
import { useAnnouncement } from '@/lib/accessibility';
import { space } from '@/theme';
import { AnswerLine } from './AnswerLine';

/** The last answer of a 60-second round, shown while the next question is already open. */
export function FeedbackStrip({ answer }: { answer: Answer }) {
  const verdict = useT()(answer.correct ? 'answers.right' : 'answers.wrong');
  const { icon, tone } = markLook(answer.correct);
  useAnnouncement(verdict);
  return (
    <View style={[layout.row, styles.strip, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      <View role="alert" style={[layout.row, layout.fill]}>
        <View accessible role="img" aria-label={verdict}>
          <Icon name={icon} size={26} color={tone} />
        </View>
        <AnswerLine answer={answer} />
      </View>
      <SaveStar wordId={answer.wordId} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
