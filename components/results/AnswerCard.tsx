import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { Notice } from '@/components/core/Notice';
import { Tappable } from '@/components/core/Tappable';
import { useSharing } from '@/components/core/useSharing';
import { SaveStar } from '@/components/dictionary/SaveStar';
import { AnswerLine } from '@/components/game/AnswerLine';
import type { Answer } from '@/engine/round';
import { lemmaOf } from '@/engine/word';
import { useGo } from '@/lib/navigation';

export function AnswerCard({ answer, bankVersion }: { answer: Answer; bankVersion: number }) {
  const t = useT();
  const go = useGo();
  const { share } = useSharing();
  const { wordId, relation, options, expected, given, correct } = answer;
  const word = lemmaOf(wordId);
  const solved = `${t(`relation.${relation}`)} «${word}»: ${expected[0]}`;
  const words = options.length > 0 ? options.join(', ') : (given ?? '–');

  return (
    <Card>
      <View style={layout.tightRow}>
        <Tappable
          label={solved}
          onPress={() => go.to('WordDetail', { wordId })}
          style={[layout.fill, layout.row]}
        >
          <AnswerLine answer={answer} />
        </Tappable>
        <SaveStar wordId={wordId} />
      </View>
      <Notice
        {...markLook(correct)}
        title={t(correct ? 'answers.right' : 'answers.wrong')}
        message={given === null ? t('feedback.timeUp') : t('answers.given', { given })}
        // A typed answer can be 60 characters long, so it wraps instead of shrinking.
        fitBeside={options.length > 0 ? 150 : undefined}
        action={
          <IconButton
            icon="flag-outline"
            color="muted"
            label={t('answers.report', { word })}
            onPress={() => share(t('answers.reportText', { solved, words, bankVersion }))}
          />
        }
      />
    </Card>
  );
}
