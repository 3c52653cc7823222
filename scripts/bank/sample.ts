import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { MODE_IDS } from '@/engine/modes';
import { CATEGORY_IDS } from '@/engine/word';
import { readBank } from './bankFolder';
import { sampleQuestions } from './sampleQuestions';

const wholeNumber = v.pipe(v.string(), v.digits(), v.transform(Number));
const request = v.safeParse(
  v.object({
    mode: v.picklist(MODE_IDS),
    category: v.picklist(['all', ...CATEGORY_IDS]),
    count: wholeNumber,
    seed: wholeNumber,
  }),
  parseArgs({
    options: {
      mode: { type: 'string', default: 'medium' },
      category: { type: 'string', default: 'all' },
      count: { type: 'string', default: '20' },
      seed: { type: 'string', default: '1' },
    },
  }).values,
);
if (!request.success) {
  console.error(v.summarize(request.issues));
  process.exit(1);
}

const { category, ...rest } = request.output;
const categoryIds = category === 'all' ? [...CATEGORY_IDS] : [category];
for (const { wordId, definition, ...question } of sampleQuestions(
  { ...rest, categoryIds },
  readBank(),
)) {
  console.log(JSON.stringify(question));
}
