import { listedWords, wordIdOf, type Word } from './word';

/** Every listed pair, in both directions, keyed by the id that each side has or would have. */
function linkWords(bank: readonly Word[]) {
  const links = new Map<string, Set<string>>();
  const link = (from: string, to: string) =>
    links.set(from, (links.get(from) ?? new Set<string>()).add(to));
  for (const word of bank) {
    for (const listed of listedWords(word)) {
      const listedId = wordIdOf(listed, word.pos);
      link(word.id, listedId);
      link(listedId, word.id);
    }
  }
  return (id: string) => [...(links.get(id) ?? [])];
}

/**
 * For each word of a category, the positions of the words too close in meaning to be its
 * distractors: all within two links of it, over the whole bank. Its own field is left out of the
 * result, since a round can see that for itself.
 */
export function createExclusionFinder(bank: readonly Word[]) {
  const linkedTo = linkWords(bank);
  return (category: readonly Word[]): number[][] =>
    category.map((word) => {
      const near = linkedTo(word.id);
      const tooClose = new Set([...near, ...near.flatMap(linkedTo)]);
      return category.flatMap((other, position) =>
        other.field !== word.field && tooClose.has(other.id) ? [position] : [],
      );
    });
}
