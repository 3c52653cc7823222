export const LIVES_MODES = ['easy', 'medium', 'hard'] as const;
export const BOARD_IDS = [...LIVES_MODES, 'sixty'] as const;
export const MODE_IDS = [...BOARD_IDS, 'challenge', 'training', 'review'] as const;

export type LivesMode = (typeof LIVES_MODES)[number];
export type BoardId = (typeof BOARD_IDS)[number];
export type Mode = (typeof MODE_IDS)[number];

export interface ModeRules {
  /** 0 means that the answer is typed. */
  options: 0 | 2 | 4;
  /** A clock for the whole round never stops for feedback. */
  clock: 'question' | 'round';
  seconds: number;
  lives: number | null;
  scoring: 'timeBonus' | 'onePoint';
  /** The best score and leaderboard that it counts for. */
  board: BoardId | null;
}

// prettier-ignore
export const MODES: Record<Mode, ModeRules> = {
  easy:      { options: 2, clock: 'question', seconds: 30, lives: 3,    scoring: 'timeBonus', board: 'easy' },
  medium:    { options: 4, clock: 'question', seconds: 20, lives: 2,    scoring: 'timeBonus', board: 'medium' },
  hard:      { options: 0, clock: 'question', seconds: 30, lives: 1,    scoring: 'timeBonus', board: 'hard' },
  sixty:     { options: 4, clock: 'round',    seconds: 60, lives: null, scoring: 'onePoint',  board: 'sixty' },
  challenge: { options: 4, clock: 'round',    seconds: 60, lives: null, scoring: 'onePoint',  board: 'sixty' },
  training:  { options: 4, clock: 'question', seconds: 20, lives: null, scoring: 'timeBonus', board: null },
  review:    { options: 2, clock: 'question', seconds: 30, lives: null, scoring: 'timeBonus', board: null },
};

export const pointsFor = (mode: Mode, msLeft: number) =>
  MODES[mode].scoring === 'onePoint' ? 1 : 10 + Math.floor(msLeft / 3000);
