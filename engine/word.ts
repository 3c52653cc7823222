export const FREE_CATEGORY_IDS = ['adjectives', 'verbs', 'nouns'] as const;
export const CATEGORY_IDS = [
  ...FREE_CATEGORY_IDS,
  'emotions',
  'nature',
  'science',
  'history',
  'art',
  'literature',
  'food',
  'body',
  'work',
  'society',
  'travel',
] as const;
export const PARTS_OF_SPEECH = ['adj', 'verb', 'noun'] as const;
export const LEVELS = [1, 2, 3] as const;
export const RELATIONS = ['synonym', 'antonym'] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type Level = (typeof LEVELS)[number];
export type Relation = (typeof RELATIONS)[number];

/** One entry of the bank. docs/word-bank.md explains each field. */
export interface Word {
  id: string;
  lemma: string;
  categoryId: CategoryId;
  pos: PartOfSpeech;
  level: Level;
  field: string;
  definition: string;
  gloss: string;
  example: string;
  synonyms: string[];
  coreSynonyms: number;
  antonyms: string[];
  coreAntonyms: number;
  /** Its right answers cannot all be listed, so Hard never asks it. */
  openEnded?: true;
  addedInVersion: number;
}

export interface Category {
  id: CategoryId;
  nameIt: string;
  free: boolean;
  wordCount: number;
  sampleLemmas: string[];
}

export const wordIdOf = (lemma: string, pos: PartOfSpeech) => `${lemma}.${pos}`;

/** An id still names its word after the word has left the bank. */
export const lemmaOf = (wordId: string) => wordId.replace(/\.[a-z]+$/, '');

export const acceptedAnswers = (word: Word, relation: Relation) =>
  relation === 'synonym' ? word.synonyms : word.antonyms;

export const coreAnswers = (word: Word, relation: Relation) =>
  relation === 'synonym'
    ? word.synonyms.slice(0, word.coreSynonyms)
    : word.antonyms.slice(0, word.coreAntonyms);

export const listedWords = (word: Word) => [...word.synonyms, ...word.antonyms];

export const askableRelations = (word: Word) =>
  RELATIONS.filter((relation) => acceptedAnswers(word, relation).length > 0);
