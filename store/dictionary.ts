import { create } from 'zustand';
import { roundsAfter, type RoundRecord } from '@/engine/round';
import { shardOf, shardRecords, wordsIn, type SavedWord } from '@/storage/dictionary';
import type { StoredRecord } from '@/storage/record';
import { disk, saveOrTell } from './disk';

interface DictionaryState {
  saved: ReadonlyMap<string, SavedWord>;
  /** The keys of `saved`. Replaced only when a word is added or removed, not when one is edited. */
  savedIds: readonly string[];
}

export const useDictionary = create<DictionaryState>(() => ({ saved: new Map(), savedIds: [] }));

export const savedWords = () => useDictionary.getState().saved;

export const useSavedWord = (wordId: string) => useDictionary(({ saved }) => saved.get(wordId));

export function setSavedWords(words: SavedWord[]) {
  const saved = new Map(words.map((word) => [word.wordId, word]));
  useDictionary.setState({ saved, savedIds: [...saved.keys()] });
}

export const loadDictionary = async () =>
  setSavedWords((await Promise.all(shardRecords.map(disk.read))).flat());

const writeShard = (shard: StoredRecord<SavedWord[]>) =>
  disk.write(shard, wordsIn(shard, savedWords().values()));

/** Removes the word when `word` is null. */
function updateWord(wordId: string, word: SavedWord | null) {
  const previous = useDictionary.getState();
  const saved = new Map(previous.saved);
  if (word) saved.set(wordId, word);
  else saved.delete(wordId);
  const savedIds = saved.size === previous.saved.size ? previous.savedIds : [...saved.keys()];
  useDictionary.setState({ saved, savedIds });
  const shard = shardOf(wordId);
  return saveOrTell(shard.name, () => writeShard(shard));
}

/** Kept until the app closes, so that saving a word again restores its note, date and counts. */
const removedWords = new Map<string, SavedWord>();

export function removeWord(wordId: string) {
  const word = savedWords().get(wordId);
  if (word) removedWords.set(wordId, word);
  return updateWord(wordId, null);
}

export const saveWord = (wordId: string) =>
  updateWord(
    wordId,
    savedWords().get(wordId) ??
      removedWords.get(wordId) ?? {
        wordId,
        savedAt: Date.now(),
        note: '',
        reviewCorrect: 0,
        reviewWrong: 0,
      },
  );

export async function saveNote(wordId: string, note: string) {
  const word = savedWords().get(wordId);
  if (word && word.note !== note) await updateWord(wordId, { ...word, note });
}

const reviewsAmong = (rounds: readonly RoundRecord[]) =>
  rounds.filter(({ mode }) => mode === 'review');

const savedWordsAskedIn = (rounds: readonly RoundRecord[]) =>
  new Set(
    rounds.flatMap(({ answers }) =>
      answers.flatMap(({ wordId }) => savedWords().get(wordId) ?? []),
    ),
  );

/** Safe to repeat. */
export function countReviews(finished: readonly RoundRecord[]) {
  const reviews = reviewsAmong(finished);
  if (reviews.length === 0) return;
  const saved = new Map(savedWords());
  for (const word of savedWordsAskedIn(reviews)) {
    const answers = roundsAfter(reviews, word.lastRoundId).flatMap((round) =>
      round.answers.filter(({ wordId }) => wordId === word.wordId),
    );
    const correct = answers.filter((answer) => answer.correct).length;
    saved.set(word.wordId, {
      ...word,
      reviewCorrect: word.reviewCorrect + correct,
      reviewWrong: word.reviewWrong + answers.length - correct,
      lastRoundId: reviews.at(-1)?.id,
    });
  }
  useDictionary.setState({ saved });
}

export async function writeReviews(finished: readonly RoundRecord[]) {
  const reviewed = [...savedWordsAskedIn(reviewsAmong(finished))];
  for (const shard of new Set(reviewed.map(({ wordId }) => shardOf(wordId))))
    await writeShard(shard);
}
