// Compares the bank with reference files: every disagreement first, then the figures.
import { sum } from '@/engine/stats';
import { CATEGORY_IDS, LEVELS, type Word } from '@/engine/word';
import { allWords, readBank } from './bankFolder';
import { findingsFor } from './findings';
import { FORM_STRATEGIES, scoreByForm } from './formGuessing';
import { readReferences } from './references';
import { sampleQuestions } from './sampleQuestions';

const SAMPLES = 20;
const QUESTIONS_A_SAMPLE = 1000;

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run bank:audit -- <folder of reference files>');
  process.exit(1);
}
const references = readReferences(folder);
const bank = readBank();
const percent = (share: number, digits = 0) => `${(share * 100).toFixed(digits)}%`;

for (const word of allWords(bank)) {
  for (const [kind, others] of Object.entries(findingsFor(word, references))) {
    if (others.length > 0)
      console.log([word.categoryId, word.id, kind, others.join(', ')].join('\t'));
  }
}

function figures(words: readonly Word[]) {
  const share = (test: (word: Word) => boolean) =>
    percent(words.filter(test).length / words.length);
  const opposed = words.filter((word) => word.antonyms.length > 0);
  const known = words.filter((word) => references.related(word.id, 'synonym').size > 0);
  const unconfirmed = sum(known.map((word) => findingsFor(word, references).unconfirmed.length));
  return {
    words: words.length,
    levels: LEVELS.map((level) => share((word) => word.level === level)).join(' / '),
    synonyms: (sum(words.map((word) => word.synonyms.length)) / words.length).toFixed(1),
    'with antonyms': percent(opposed.length / words.length),
    antonyms: (sum(opposed.map((word) => word.antonyms.length)) / opposed.length).toFixed(1),
    'core confirmed': percent(1 - unconfirmed / sum(known.map((word) => word.coreSynonyms))),
  };
}
console.table({
  ...Object.fromEntries(CATEGORY_IDS.map((id) => [id, figures(bank.words(id))])),
  all: figures(allWords(bank)),
});

const questions = Array.from({ length: SAMPLES }, (_, seed) =>
  sampleQuestions(
    { mode: 'medium', categoryIds: [...CATEGORY_IDS], count: QUESTIONS_A_SAMPLE, seed },
    bank,
  ),
).flat();
const contested = questions.flatMap(({ wordId, relation, options, answer }) => {
  const rival = options.find(
    (option) => option !== answer && references.related(wordId, relation).has(option),
  );
  return rival ? [`${wordId} ${relation} ${rival}`] : [];
});
console.log(
  `Distractors that a reference gives as right: ${contested.length} of ${questions.length} questions`,
  `(${percent(contested.length / questions.length, 3)})`,
  contested,
);
for (const [name, liking] of Object.entries(FORM_STRATEGIES)) {
  console.log(`Score from form alone, ${name}: ${percent(scoreByForm(questions, liking), 1)}`);
}
