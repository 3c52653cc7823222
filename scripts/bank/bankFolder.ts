import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openBank, type BankFiles } from '@/engine/bank';
import { CATEGORY_IDS, type Category } from '@/engine/word';

const FOLDER = path.join(__dirname, '../../assets/bank');

export interface Manifest {
  version: number;
  /** The newest version that players have. Its deck, and every older one, is frozen. */
  releasedVersion: number;
  deckHashes: Record<string, string>;
  categories: Category[];
}

export const readBankFile = <T>(file: string) =>
  JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')) as T;

export const writeBankFile = (file: string, text: string) =>
  writeFileSync(path.join(FOLDER, file), `${text}\n`);

/** One item a line, so that a diff shows the words that changed. */
export const jsonLines = (items: readonly unknown[]) =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;

export function readBank() {
  const parsed = new Map<string, unknown>();
  const once = <T>(file: string) => {
    if (!parsed.has(file)) parsed.set(file, readBankFile(file));
    return parsed.get(file) as T;
  };
  return openBank({
    words: (categoryId) => once(`words/${categoryId}.json`),
    exclusions: (categoryId) => once(`exclusions/${categoryId}.json`),
    deck: (version) => once(`decks/${version}.json`),
  });
}

export const allWords = (bank: Pick<BankFiles, 'words'>) =>
  CATEGORY_IDS.flatMap((id) => bank.words(id));
