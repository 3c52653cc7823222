import { buildIndex, searchIndex } from '@/engine/search';
import { lemmaOf } from '@/engine/word';
import { createWord } from '../support/fixtureBank';

function searchLemmas(words, query) {
  const entries = words.map((word) => ({ status: 'open', id: word.id, word }));
  return searchIndex(buildIndex(entries), query).map(({ id }) => lemmaOf(id));
}

const words = [
  createWord('felicità', { synonyms: ['gioia'], gloss: 'happiness' }),
  createWord('gioiello'),
  createWord('zelo'),
];

test('sorts from A to Z, ignoring accents', () => {
  const lemmas = ['zelo', 'età', 'élite', 'eco', 'etica', 'esito'];
  const unsortedWords = lemmas.map((lemma) => createWord(lemma));
  expect(searchLemmas(unsortedWords, '').join(' ')).toBe('eco élite esito età etica zelo');
});

test.each(['FELICITA', "felicita'", 'felicita’', ' felicità ', '«felicità».', 'licit', 'happi'])(
  'finds "felicità" for %j',
  (query) => {
    expect(searchLemmas(words, query)).toEqual(['felicità']);
  },
);

test('ranks a lemma prefix above a synonym match', () => {
  expect(searchLemmas(words, 'gioi')).toEqual(['gioiello', 'felicità']);
});

test('treats regular expression syntax as text', () => {
  expect(searchLemmas(words, 'f.*a')).toEqual([]);
});

test('finds a locked word by its gloss', () => {
  const entry = { status: 'locked', id: words[0].id, word: words[0] };
  expect(searchIndex(buildIndex([entry]), 'happiness')).toEqual([entry]);
});

test('finds a removed word by its lemma', () => {
  const entry = { status: 'removed', id: 'atomo.noun' };
  expect(searchIndex(buildIndex([entry]), 'atom')).toEqual([entry]);
});
