import type { Surroundings } from './display';

const DEFAULT_FONT_SIZE = 16;
const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const useTextScale = () => browserTextScale;

// expo-localization also builds a number format for each locale, which delays start-up.
const browserLocales = navigator.languages.map((tag) => ({ languageCode: tag.split('-')[0] }));

export const useLocales = () => browserLocales;

export function dressSurroundings({ theme, language }: Surroundings) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme.scheme;
}

export const HAS_NATIVE_ANIMATION = false;
