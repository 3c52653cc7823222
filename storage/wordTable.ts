import Papa from 'papaparse';
import type { Entry } from '@/engine/search';
import { lemmaOf } from '@/engine/word';

const COLUMNS = ['word', 'definition', 'english', 'synonyms', 'antonyms', 'example', 'note'];

/** Tells spreadsheets that the text is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Anki reads these lines as import settings; `#html:false` keeps markup in a note as text. */
const ANKI_HEADER = ['#separator:Comma', '#html:false', `#columns:${COLUMNS.join(',')}`];

export function writeWordTable(rows: { entry: Entry; note: string }[]) {
  const cells = rows.map(({ entry, note }) => {
    const word = entry.status === 'open' ? entry.word : undefined;
    const lists = [word?.synonyms.join(', '), word?.antonyms.join(', ')];
    return [lemmaOf(entry.id), word?.definition, word?.gloss, ...lists, word?.example, note];
  });
  // Papa's own pattern misses a formula that holds a line break.
  const table = Papa.unparse(cells, { quotes: true, escapeFormulae: /^\s*[=+\-@]/ });
  return BYTE_ORDER_MARK + [...ANKI_HEADER, table, ''].join('\r\n');
}
