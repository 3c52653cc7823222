import { readFileSync } from 'node:fs';
import path from 'node:path';
import { wordIdOf, type PartOfSpeech, type Word } from '@/engine/word';
import { entryProblems } from './entryProblems';
import { createSpellChecker } from './spelling';

const ALLOW_PREFIX = '# allow:';
const splitOn = (text: string, separator: string) => text.split(separator).map((s) => s.trim());
const members = (text = '') => splitOn(text, ',').filter(Boolean);

function parseList(text = '') {
  const [core, ...rest] = splitOn(text, ';');
  return { all: [...members(core), ...rest.flatMap(members)], core: members(core).length };
}

function parseLine(line: string, categoryId: string, addedInVersion: number) {
  const [lemma = '', pos, level, field, definition, gloss, example, ...rest] = splitOn(line, '|');
  const [synonyms, antonyms] = [parseList(rest[0]), parseList(rest[1])];
  return {
    id: wordIdOf(lemma, pos as PartOfSpeech),
    lemma,
    categoryId,
    pos,
    level: Number(level),
    field,
    definition,
    gloss,
    example,
    synonyms: synonyms.all,
    coreSynonyms: synonyms.core,
    antonyms: antonyms.all,
    coreAntonyms: antonyms.core,
    ...(rest[2] === 'open' && { openEnded: true }),
    addedInVersion,
  } as Word;
}

/** Reads `<categoryId>-<anything>.txt`. Its words are sound only when `problems` is empty. */
export async function readDraft(file: string, addedInVersion: number) {
  const categoryId = path.basename(file).split(/[-.]/)[0] ?? '';
  const lines = splitOn(readFileSync(file, 'utf8'), '\n').filter(Boolean);
  const allowed = lines
    .filter((line) => line.startsWith(ALLOW_PREFIX))
    .flatMap((line) => members(line.slice(ALLOW_PREFIX.length)));
  const words = lines
    .filter((line) => !line.startsWith('#'))
    .map((line) => parseLine(line, categoryId, addedInVersion));
  const isSpelled = await createSpellChecker(allowed);
  const problems = words.flatMap((word) =>
    entryProblems(word, isSpelled).map((problem) => `${file}: ${word.lemma}: ${problem}`),
  );
  return { words, allowed, problems };
}
