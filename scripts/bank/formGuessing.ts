import type { Question } from '@/engine/question';
import { sum } from '@/engine/stats';
import { sharedEnd, sharedStart } from '@/engine/text';

type Liking = (option: string, prompt: string) => number;

function longestSharedRun(a: string, b: string) {
  const starts = (text: string) => [...text].map((_, index) => text.slice(index));
  return Math.max(
    ...starts(a).flatMap((first) => starts(b).map((second) => sharedStart(first, second))),
  );
}

/** Ways to pick an option without knowing any Italian. */
export const FORM_STRATEGIES: Record<string, Liking> = {
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  'shared start': sharedStart,
  'shared stem': longestSharedRun,
  'shared ending': sharedEnd,
};

/** The expected share of right answers, with ties broken by chance. */
export function scoreByForm(questions: readonly Question[], liking: Liking) {
  const chances = questions.map(({ options, prompt, answer }) => {
    const likings = options.map((option) => liking(option, prompt));
    const best = Math.max(...likings);
    return liking(answer, prompt) === best
      ? 1 / likings.filter((value) => value === best).length
      : 0;
  });
  return sum(chances) / questions.length;
}
