import { useAppearance, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Notice } from '@/components/core/Notice';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { FamiliarityCard } from '@/components/dictionary/FamiliarityCard';
import { HeadwordCard } from '@/components/dictionary/HeadwordCard';
import { NoteEditor } from '@/components/dictionary/NoteEditor';
import { RelatedWords } from '@/components/dictionary/RelatedWords';
import { SaveStar } from '@/components/dictionary/SaveStar';
import { useRemoveWord } from '@/components/dictionary/useRemoveWord';
import { RELATIONS } from '@/engine/word';
import { formatDate } from '@/lib/dates';
import { useGo, type ScreenProps } from '@/lib/navigation';
import { useEntry } from '@/store/access';
import { saveWord, useSavedWord } from '@/store/dictionary';

function OwnCopy({ wordId }: { wordId: string }) {
  const t = useT();
  const { language } = useAppearance();
  const saved = useSavedWord(wordId);
  const remove = useRemoveWord();
  if (!saved)
    return <Button icon="star" label={t('word.saveAndNote')} onPress={() => saveWord(wordId)} />;
  const reviews = saved.reviewCorrect + saved.reviewWrong;
  return (
    <Section title={t('word.yours')}>
      <Card>
        <Text variant="small" color="muted">
          {t('word.savedOn', { date: formatDate(saved.savedAt, language) })}
          {reviews > 0 &&
            `\n${t('word.reviews', { correct: saved.reviewCorrect, total: reviews })}`}
        </Text>
        <NoteEditor saved={saved} />
        <Button
          look="outline"
          icon="trash-outline"
          label={t('word.remove')}
          onPress={() => remove(wordId)}
        />
      </Card>
    </Section>
  );
}

export function WordDetailScreen({ route }: ScreenProps<'WordDetail'>) {
  const { wordId } = route.params;
  const t = useT();
  const go = useGo();
  const entry = useEntry(wordId);
  return (
    <Frame header={<InnerHeader title={t('word.title')} action={<SaveStar wordId={wordId} />} />}>
      <HeadwordCard entry={entry} />
      {entry.status === 'removed' && (
        <Notice tone="amber" title={t('word.gone')} message={t('word.goneHint')} />
      )}
      {entry.status === 'locked' && (
        <Button
          icon="lock-open"
          label={t('word.locked')}
          onPress={() => go.to('Premium', { categoryId: entry.categoryId })}
        />
      )}
      {entry.status === 'open' && (
        <>
          <Section title={t('word.meaning')}>
            <Card>
              <Text italian fitBeside={66}>
                {entry.word.definition}
              </Text>
              <Text
                variant="small"
                color="muted"
                italian
                fitBeside={66}
              >{`«${entry.word.example}»`}</Text>
            </Card>
          </Section>
          {RELATIONS.map((relation) => (
            <RelatedWords key={relation} word={entry.word} relation={relation} />
          ))}
          <FamiliarityCard wordId={wordId} />
        </>
      )}
      <OwnCopy wordId={wordId} />
    </Frame>
  );
}
