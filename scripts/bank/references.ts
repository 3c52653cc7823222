import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { Relation } from '@/engine/word';

/** A word this far up a frequency list counts as common. */
const COMMON_RANK = 15_000;

type Row = Partial<Record<'lemma' | 'form' | 'pos' | 'relation' | 'other', string>>;

/** Reads a folder of `relations-*.tsv` and `frequency-*.tsv`, as docs/word-bank.md describes. */
export function readReferences(folder: string) {
  const tables = (prefix: string) =>
    readdirSync(folder)
      .filter((file) => file.startsWith(prefix) && file.endsWith('.tsv'))
      .map((file) => readFileSync(path.join(folder, file), 'utf8'))
      .map((text) => Papa.parse<Row>(text, { header: true, delimiter: '\t', fastMode: true }).data);

  const pairs = new Map<string, Map<string, number>>();
  for (const { lemma, pos, relation, other } of tables('relations-').flat()) {
    if (!other) continue;
    const key = `${lemma}.${pos} ${relation}`;
    const others = pairs.get(key) ?? new Map<string, number>();
    pairs.set(key, others.set(other, (others.get(other) ?? 0) + 1));
  }
  if (pairs.size === 0) throw new Error(`${folder} holds no relations-*.tsv`);
  const common = new Set(
    tables('frequency-').flatMap((rows) =>
      rows.slice(0, COMMON_RANK).map((row) => row.lemma ?? row.form),
    ),
  );

  return {
    /** Each related word, with the number of references that give it. */
    related: (wordId: string, relation: Relation) =>
      pairs.get(`${wordId} ${relation.slice(0, 3)}`) ?? new Map<string, number>(),
    isCommon: (text: string) => common.has(text),
  };
}

export type References = ReturnType<typeof readReferences>;
