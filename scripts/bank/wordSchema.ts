import * as v from 'valibot';
import { CATEGORY_IDS, LEVELS, PARTS_OF_SPEECH, type Word } from '@/engine/word';

const listMember = v.pipe(
  v.string(),
  v.regex(
    /^[a-zàèéìòù]+([ '-][a-zàèéìòù]+)*'?$/,
    (issue) => `${issue.received} has a stray character`,
  ),
);
const text = (longest: number) =>
  v.pipe(
    v.string(),
    v.minLength(2),
    v.maxLength(longest),
    v.check((value) => value === value.normalize('NFC').trim(), 'is not trimmed NFC text'),
    v.check((value) => !/[‘’]/.test(value), 'has a curly apostrophe'),
  );
const coreCount = v.picklist([0, 1, 2, 3], 'must be 0 to 3');

export const wordSchema = v.strictObject({
  id: v.string(),
  lemma: v.pipe(v.string(), v.regex(/^[a-zàèéìòù]+$/, 'must be one lower-case word')),
  categoryId: v.picklist(CATEGORY_IDS),
  pos: v.picklist(PARTS_OF_SPEECH),
  level: v.picklist(LEVELS),
  field: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
  definition: text(110),
  gloss: text(60),
  example: text(110),
  synonyms: v.pipe(v.array(listMember), v.minLength(1)),
  coreSynonyms: coreCount,
  antonyms: v.array(listMember),
  coreAntonyms: coreCount,
  openEnded: v.optional(v.literal(true)),
  addedInVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
}) satisfies v.GenericSchema<Word>;
