import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `bank:check` on a copy of the bank in which `editWords` has changed the adjectives. */
function checkEditedBank(editWords) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ossia-bank-'));
  for (const name of ['assets/bank', 'engine', 'scripts/bank', 'tsconfig.json'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  const wordsPath = path.join(projectDirectory, 'assets/bank/words/adjectives.json');
  const words = JSON.parse(readFileSync(wordsPath, 'utf8'));
  editWords(Object.fromEntries(words.map((word) => [word.lemma, word])));
  writeFileSync(wordsPath, JSON.stringify(words));

  const result = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/bank/check.ts'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  rmSync(projectDirectory, { recursive: true });
  return result;
}

describe('a bank with damaged entries', () => {
  const { status, stderr } = checkEditedBank(({ veloce, lento, alto }) => {
    veloce.synonyms.push('felicit', 'perchè', 'veloce', 'lento');
    veloce.example = 'Un treno veloce e rapido.';
    lento.synonyms.push('siccitá');
    lento.definition = 'Come la citta\u0300 ad agosto.';
    alto.example = 'L’albero è alto.';
  });

  test('fails the check', () => {
    expect(status).toBe(1);
  });

  test.each([
    /veloce: unknown spelling "felicit"/,
    /veloce: unknown spelling "perchè"/,
    /veloce: lists itself/,
    /veloce: "lento" is listed twice/,
    /veloce: the example gives away "rapido"/,
    /lento: synonyms.\d+: "siccitá" has a stray character/,
    /lento: definition: is not trimmed NFC text/,
    /alto: example: has a curly apostrophe/,
  ])('reports %s with its file', (problemPattern) => {
    expect(stderr).toMatch(new RegExp(`words/adjectives.json: ${problemPattern.source}`));
  });
});

test('reports a core pair that only one of its words accepts', () => {
  const { stderr } = checkEditedBank(({ veloce }) => {
    veloce.synonyms = veloce.synonyms.filter((synonym) => synonym !== 'lesto');
  });
  expect(stderr).toContain('words/adjectives.json: veloce: must accept "lesto"');
});

test('reports a deck that no longer follows from the words', () => {
  const { stderr } = checkEditedBank(({ veloce }) => {
    veloce.level = 3;
  });
  expect(stderr).toContain('decks/1.json is out of date');
});
