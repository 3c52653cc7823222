import type glyphs from '@/assets/fonts/Ionicons.json';
import { palettes } from './colors';

export * from './colors';
export * from './type';

export const space = { hair: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32, xxl: 40 };
export const radius = { slot: 8, field: 12, tile: 16, card: 20, pill: 30, circle: 999 };

/** The smallest side of anything that can be tapped. */
export const TAP_TARGET = 44;
/** On a tablet or a wide window, the app is a centred column this wide. */
export const COLUMN_WIDTH = 520;
export const CARD_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.05)';

export const themes = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
export type IconName = keyof typeof glyphs;
