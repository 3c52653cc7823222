import type { Bank } from '@/engine/bank';
import { SEED_COUNT } from '@/engine/challengeCode';
import { MODES, type Mode } from '@/engine/modes';
import type { Question } from '@/engine/question';
import { nextQuestion } from '@/engine/questionSource';
import { itemAt } from '@/engine/random';
import type { RoundPlan } from '@/engine/round';
import { LEVELS, type CategoryId } from '@/engine/word';
import { readBankFile, type Manifest } from './bankFolder';

interface SampleRequest {
  mode: Mode;
  categoryIds: CategoryId[];
  count: number;
  seed: number;
}

/** Questions as one long round would ask them, but taking the three levels in turn. */
export function sampleQuestions({ mode, categoryIds, count, seed }: SampleRequest, bank: Bank) {
  const bankVersion = readBankFile<Manifest>('manifest.json').version;
  const planFor = (index: number): RoundPlan =>
    MODES[mode].clock === 'round'
      ? {
          mode,
          categoryIds,
          seed: seed % SEED_COUNT,
          source: { kind: 'deck', bankVersion, occasion: { kind: 'solo' }, replay: false },
        }
      : {
          mode,
          categoryIds,
          seed,
          source: { kind: 'ladder', startLevel: itemAt(LEVELS, index % LEVELS.length) },
        };

  const questions: Question[] = [];
  const asked: string[] = [];
  while (questions.length < count) {
    const question = nextQuestion(planFor(asked.length), asked, bank);
    if (!question) break;
    questions.push(question);
    asked.push(question.wordId);
  }
  return questions;
}
