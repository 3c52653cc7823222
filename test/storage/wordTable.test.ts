import { parse } from 'papaparse';
import { writeWordTable } from '@/storage/wordTable';
import { createWord } from '../support/fixtureBank';

const word = createWord('felicità', { synonyms: ['gioia', 'letizia'], antonyms: ['infelicità'] });
const openEntry = { status: 'open', id: word.id, word };

function exportAndParseRow(entry, note) {
  const { data } = parse(writeWordTable([{ entry, note }]), {
    delimiter: ',',
    newline: '\r\n',
    comments: '#',
    skipEmptyLines: true,
  });
  expect(data).toHaveLength(1);
  return data[0];
}

test('writes one column for each field', () => {
  expect(exportAndParseRow(openEntry, 'Perché')).toEqual([
    'felicità',
    word.definition,
    word.gloss,
    'gioia, letizia',
    'infelicità',
    word.example,
    'Perché',
  ]);
});

test('starts with a byte-order mark and the Anki header that disables HTML', () => {
  expect(writeWordTable([])).toMatch(/^\ufeff#separator:Comma\r\n#html:false\r\n/);
});

test.each(['a\tb', 'a "b", c', 'a\nb\r\nc', '<img src=x>', '🦋'])(
  'preserves the note %j',
  (note) => {
    expect(exportAndParseRow(openEntry, note).at(-1)).toBe(note);
  },
);

test.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n+1'])('escapes the formula %j', (note) => {
  expect(exportAndParseRow(openEntry, note).at(-1)).toBe(`'${note}`);
});

test.each(['locked', 'removed'])('writes only the lemma and note of a %s word', (status) => {
  const row = exportAndParseRow({ status, id: 'atomo.noun' }, 'Nota');
  expect(row).toEqual(['atomo', '', '', '', '', '', 'Nota']);
});
