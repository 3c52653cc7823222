import { useT } from '@/components/core/appearance';
import { lemmaOf } from '@/engine/word';
import { removeWord, restoreWord, savedWords } from '@/store/dictionary';
import { showToast } from '@/store/overlays';

/** Removes a saved word, and offers to bring it back with its note and date. */
export function useRemoveWord() {
  const t = useT();
  return (wordId: string) => {
    const removed = savedWords().get(wordId);
    if (!removed) return;
    void removeWord(wordId);
    showToast({
      message: t('word.removed', { word: lemmaOf(wordId) }),
      action: { label: t('common.undo'), onPress: () => restoreWord(removed) },
    });
  };
}
