import './pluralRules';
import { createInstance, type ParseKeys } from 'i18next';
import type laterTexts from '@/assets/texts/en.json';
import en from '@/assets/texts/home.en.json';
import it from '@/assets/texts/home.it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof laterTexts };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, it: { translation: it satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Caches messages that take no options, because an i18next lookup is slow enough to delay a tap. */
function createTranslator(language: string) {
  const translate = i18n.getFixedT(language);
  const cache = new Map<ParseKeys, string>();
  function translateWithCache(key: ParseKeys, options?: Record<string, unknown>) {
    if (options) return translate(key, options);
    if (!cache.has(key)) cache.set(key, translate(key));
    return cache.get(key);
  }
  return translateWithCache as typeof translate;
}

export const TRANSLATORS = { en: createTranslator('en'), it: createTranslator('it') };

export type Language = keyof typeof TRANSLATORS;
export type Translate = (typeof TRANSLATORS)[Language];

/** Start-up loads only Home's texts. This adds those of every other screen. */
export function addTexts(texts: Record<Language, typeof laterTexts>) {
  for (const [language, bundle] of Object.entries(texts))
    i18n.addResourceBundle(language, 'translation', bundle);
}

/** The first of the device's languages that Ossia speaks. */
export const bestLanguage = (locales: readonly { languageCode: string | null }[]) =>
  locales.map(({ languageCode }) => languageCode).find((code) => code === 'en' || code === 'it') ??
  'en';
