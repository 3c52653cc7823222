import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ALLOW_LIST = path.join(__dirname, 'allowed-spellings.txt');
const readAllowList = () => readFileSync(ALLOW_LIST, 'utf8').split('\n').filter(Boolean);

export type SpellChecker = (token: string) => boolean;

export async function createSpellChecker(alsoAllowed: string[] = []): Promise<SpellChecker> {
  const { decodeTrie } = await import('cspell-trie-lib');
  const folder = path.dirname(require.resolve('@cspell/dict-it-it'));
  const dictionary = decodeTrie(readFileSync(path.join(folder, 'dict/it-it.trie'), 'utf8'));
  const allowed = new Set([...readAllowList(), ...alsoAllowed]);
  return (token) => allowed.has(token) || dictionary.hasWord(token, true);
}

export function allowSpellings(tokens: string[]) {
  const merged = [...new Set([...readAllowList(), ...tokens])].sort();
  writeFileSync(ALLOW_LIST, `${merged.join('\n')}\n`);
}
