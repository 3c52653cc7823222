import { useT } from '@/components/core/appearance';
import { IconButton } from '@/components/core/IconButton';
import { lemmaOf } from '@/engine/word';
import { saveWord, useSavedWord } from '@/store/dictionary';
import { useRemoveWord } from './useRemoveWord';

export function SaveStar({ wordId }: { wordId: string }) {
  const t = useT();
  const remove = useRemoveWord();
  const word = lemmaOf(wordId);
  return useSavedWord(wordId) ? (
    <IconButton
      icon="star"
      color="star"
      label={t('word.unsave', { word })}
      onPress={() => remove(wordId)}
    />
  ) : (
    <IconButton
      icon="star-outline"
      color="muted"
      label={t('word.save', { word })}
      onPress={() => saveWord(wordId)}
    />
  );
}
