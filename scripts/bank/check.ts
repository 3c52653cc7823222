import { CATEGORY_IDS } from '@/engine/word';
import { allWords, readBank, readBankFile, type Manifest } from './bankFolder';
import { bankProblems, deckProblems } from './bankProblems';
import { entryProblems, isWellFormed } from './entryProblems';
import { createSpellChecker } from './spelling';

async function checkBank() {
  const bank = readBank();
  const isSpelled = await createSpellChecker();
  const problems = CATEGORY_IDS.flatMap((id) =>
    bank
      .words(id)
      .flatMap((word) =>
        entryProblems(word, isSpelled).map(
          (problem) => `words/${id}.json: ${word.lemma}: ${problem}`,
        ),
      ),
  );
  const manifest = readBankFile<Manifest>('manifest.json');
  if (allWords(bank).every(isWellFormed)) problems.push(...bankProblems(bank, manifest));
  problems.push(...deckProblems(bank, manifest, problems.length === 0));

  for (const problem of problems) console.error(problem);
  console.log(`Word bank: ${allWords(bank).length} words, ${problems.length} problems.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void checkBank();
