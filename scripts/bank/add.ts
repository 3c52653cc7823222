// Merges draft files into assets/bank/words. A draft of a word that exists replaces it.
import { acceptedAnswers, CATEGORY_IDS } from '@/engine/word';
import {
  allWords,
  jsonLines,
  readBank,
  readBankFile,
  writeBankFile,
  type Manifest,
} from './bankFolder';
import { oneWayPairs } from './derive';
import { readDraft } from './draft';
import { allowSpellings } from './spelling';

async function addDrafts(files: string[]) {
  const { version } = readBankFile<Manifest>('manifest.json');
  const drafts = await Promise.all(files.map((file) => readDraft(file, version)));
  const problems = drafts.flatMap((draft) => draft.problems);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }

  const byId = new Map(allWords(readBank()).map((word) => [word.id, word]));
  for (const word of drafts.flatMap((draft) => draft.words)) {
    byId.set(word.id, { ...word, addedInVersion: byId.get(word.id)?.addedInVersion ?? version });
  }
  const words = [...byId.values()].sort((a, b) => a.id.localeCompare(b.id, 'it'));
  for (const { word, relation, lacks } of oneWayPairs(words)) {
    acceptedAnswers(word, relation).push(lacks);
    if (relation === 'antonym') word.coreAntonyms ||= 1;
  }

  allowSpellings(drafts.flatMap((draft) => draft.allowed));
  for (const id of CATEGORY_IDS) {
    writeBankFile(`words/${id}.json`, jsonLines(words.filter((word) => word.categoryId === id)));
  }
  console.log(`The bank has ${words.length} words. Now run: npm run bank:build`);
}

void addDrafts(process.argv.slice(2));
