import type { Mode } from '@/engine/modes';
import type { CategoryId, Level, Relation } from '@/engine/word';
import type { IconName, Tone } from '@/theme';
import type { EmblemLook } from './Emblem';

export const CATEGORY_LOOKS: Record<CategoryId, EmblemLook> = {
  adjectives: { icon: 'sparkles', gradient: 'brand' },
  verbs: { icon: 'walk', gradient: 'amber' },
  nouns: { icon: 'cube', gradient: 'berry' },
  emotions: { icon: 'heart', gradient: 'coral' },
  nature: { icon: 'leaf', gradient: 'brand' },
  science: { icon: 'flask', gradient: 'indigo' },
  history: { icon: 'hourglass', gradient: 'bronze' },
  art: { icon: 'color-palette', gradient: 'berry' },
  literature: { icon: 'library', gradient: 'indigo' },
  food: { icon: 'restaurant', gradient: 'amber' },
  body: { icon: 'fitness', gradient: 'coral' },
  work: { icon: 'briefcase', gradient: 'brand' },
  society: { icon: 'people', gradient: 'berry' },
  travel: { icon: 'airplane', gradient: 'indigo' },
};

export const MODE_LOOKS: Record<Mode, EmblemLook> = {
  easy: { icon: 'leaf', gradient: 'brand' },
  medium: { icon: 'speedometer', gradient: 'amber' },
  hard: { icon: 'pencil', gradient: 'berry' },
  sixty: { icon: 'stopwatch', gradient: 'amber' },
  challenge: { icon: 'people', gradient: 'indigo' },
  training: { icon: 'barbell', gradient: 'berry' },
  review: { icon: 'repeat', gradient: 'brand' },
};

export const RELATION_LOOKS: Record<Relation, { icon: IconName; tone: Tone }> = {
  synonym: { icon: 'reorder-two', tone: 'green' },
  antonym: { icon: 'swap-horizontal', tone: 'berry' },
};

export const LEVEL_TONES: Record<Level, Tone> = { 1: 'green', 2: 'amber', 3: 'berry' };

export const markLook = (correct: boolean) =>
  correct
    ? ({ icon: 'checkmark-circle', tone: 'green' } as const)
    : ({ icon: 'close-circle', tone: 'red' } as const);
