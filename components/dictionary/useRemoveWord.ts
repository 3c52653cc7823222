import { useT } from '@/components/core/appearance';
import { lemmaOf } from '@/engine/word';
import type { Translate } from '@/lib/language';
import { removeWord, saveWord } from '@/store/dictionary';
import { showToast, useOverlays, type Toast } from '@/store/overlays';

let lastRemoval: { toast: Toast; wordIds: string[] } | undefined;

function removeWithUndo(wordId: string, t: Translate) {
  // A second removal replaces the toast of the first, so its Undo has to cover both.
  const earlierIds = lastRemoval?.toast === useOverlays.getState().toast ? lastRemoval.wordIds : [];
  const wordIds = [...new Set([...earlierIds, wordId])];
  const toast = {
    message: t('word.removed', { count: wordIds.length, word: lemmaOf(wordId) }),
    action: { label: t('common.undo'), onPress: () => wordIds.forEach(saveWord) },
  };
  lastRemoval = { toast, wordIds };
  void removeWord(wordId);
  showToast(toast);
}

/** Returns a function that removes a saved word and offers Undo. */
export function useRemoveWord() {
  const t = useT();
  return (wordId: string) => removeWithUndo(wordId, t);
}
