import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { Text } from '@/components/core/Text';
import { matchAnswer } from '@/engine/matching';
import type { Question } from '@/engine/question';
import type { Answer } from '@/engine/round';
import { useAnnouncement } from '@/lib/accessibility';
import { useFeedbackAnswer } from '@/store/round';

const MAX_OTHER_ANSWERS = 4;

interface Explanation {
  messageKey: 'correct' | 'wrong' | 'timeUp' | 'accent' | 'letter';
  /** The accepted answer that is closest to `Answer.given`. */
  shownAnswer: string;
}

function explainAnswer(question: Question, { given, correct }: Answer): Explanation {
  if (given === null) return { messageKey: 'timeUp', shownAnswer: question.answer };
  if (question.options.length === 0) {
    const match = matchAnswer(given, question.accepted);
    if (match.verdict === 'correct') return { messageKey: 'correct', shownAnswer: match.matched };
    if (match.verdict === 'wrong' && match.nearMiss)
      return { messageKey: match.nearMiss.slip, shownAnswer: match.nearMiss.meant };
  }
  return { messageKey: correct ? 'correct' : 'wrong', shownAnswer: question.answer };
}

function VerdictContent({ question, answer }: { question: Question; answer: Answer }) {
  const t = useT();
  const { icon, tone } = markLook(answer.correct);
  const { messageKey, shownAnswer } = explainAnswer(question, answer);
  const message = t(`feedback.${messageKey}`, { points: answer.points });
  useAnnouncement(`${message}. ${t('feedback.answer')} ${shownAnswer}`);
  return (
    <>
      <Icon name={icon} size={28} color={tone} />
      <View role="alert" style={layout.fill}>
        <Text variant="heading" color={tone}>
          {message}
        </Text>
        <Text variant="small" color={tone}>
          {t('feedback.answer')}{' '}
          <Text variant="label" color={tone} italian fitBeside={120}>
            {shownAnswer}
          </Text>
        </Text>
      </View>
    </>
  );
}

export function Verdict({ question }: { question: Question }) {
  const answer = useFeedbackAnswer();
  return answer ? <VerdictContent question={question} answer={answer} /> : null;
}

export function OtherAnswers({ question }: { question: Question }) {
  const t = useT();
  const answer = useFeedbackAnswer();
  if (!answer) return null;
  const { shownAnswer } = explainAnswer(question, answer);
  const otherAnswers = question.accepted.filter((accepted) => accepted !== shownAnswer);
  if (otherAnswers.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {t('feedback.alsoAccepted')}{' '}
      <Text variant="small" color="muted" italian>
        {otherAnswers.slice(0, MAX_OTHER_ANSWERS).join(', ')}
      </Text>
    </Text>
  );
}
