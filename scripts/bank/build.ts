// Rebuilds everything that follows from assets/bank/words: exclusions, counts and the open deck.
import { buildDeck } from '@/engine/deck';
import { createExclusionFinder } from '@/engine/exclusions';
import { CATEGORY_IDS } from '@/engine/word';
import {
  allWords,
  jsonLines,
  readBank,
  readBankFile,
  writeBankFile,
  type Manifest,
} from './bankFolder';
import { deckHash, describeCategory } from './derive';

const bank = readBank();
const manifest = readBankFile<Manifest>('manifest.json');

const exclusionsOf = createExclusionFinder(allWords(bank));
for (const id of CATEGORY_IDS)
  writeBankFile(`exclusions/${id}.json`, jsonLines(exclusionsOf(bank.words(id))));
manifest.categories = manifest.categories.map((category) =>
  describeCategory(category, bank.words(category.id)),
);

if (manifest.version > manifest.releasedVersion) {
  const deck = buildDeck(bank);
  writeBankFile(`decks/${manifest.version}.json`, `[${deck.map(jsonLines).join(',')}]`);
  manifest.deckHashes[manifest.version] = deckHash(deck);
} else {
  console.log(`Deck ${manifest.version} is released and stays as it is.`);
}
writeBankFile('manifest.json', JSON.stringify(manifest, null, 2));
console.log(`Bank version ${manifest.version}: ${allWords(bank).length} words.`);
