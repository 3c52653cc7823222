import './pluralRules';
import { createInstance } from 'i18next';
import en from '@/assets/texts/en.json';
import it from '@/assets/texts/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, it: { translation: it satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const TRANSLATORS = { en: i18n.getFixedT('en'), it: i18n.getFixedT('it') };

export type Language = keyof typeof TRANSLATORS;
export type Translate = (typeof TRANSLATORS)[Language];

/** The first of the device's languages that Ossia speaks. */
export const bestLanguage = (locales: readonly { languageCode: string | null }[]) =>
  locales.map(({ languageCode }) => languageCode).find((code) => code === 'en' || code === 'it') ??
  'en';
