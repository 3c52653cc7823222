import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dressSurroundings, useLocales, useTextScale } from '@/lib/display';
import { bestLanguage, TRANSLATORS, type Language } from '@/lib/language';
import { useSettings } from '@/store/profile';
import { COLUMN_WIDTH, themes, type Theme } from '@/theme';

/** Below this many points for each unit of text scale, side-by-side layouts stack. */
const CRAMPED_WIDTH = 270;

interface Appearance {
  theme: Theme;
  language: Language;
  textScale: number;
  columnWidth: number;
}

const AppearanceContext = createContext<Appearance>({
  theme: themes.light,
  language: 'en',
  textScale: 1,
  columnWidth: COLUMN_WIDTH,
});

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const themeChoice = useSettings((settings) => settings.theme);
  const languageChoice = useSettings((settings) => settings.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = bestLanguage(useLocales());
  const textScale = useTextScale();
  const columnWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);

  const followsSystem = themeChoice === 'system';
  const theme = themes[followsSystem ? systemScheme : themeChoice];
  const language = languageChoice === 'system' ? systemLanguage : languageChoice;
  useEffect(
    () => dressSurroundings({ theme, followsSystem, language }),
    [theme, followsSystem, language],
  );

  return (
    <AppearanceContext value={{ theme, language, textScale, columnWidth }}>
      {children}
    </AppearanceContext>
  );
}

export const useAppearance = () => use(AppearanceContext);
export const useColors = () => useAppearance().theme.colors;
export const useT = () => TRANSLATORS[useAppearance().language];

/** True when large text on a narrow screen leaves no room for two things side by side. */
export function useCramped() {
  const { columnWidth, textScale } = useAppearance();
  return columnWidth / textScale < CRAMPED_WIDTH;
}

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Theme['colors']) => T,
) {
  const sheets: Partial<Record<Theme['scheme'], T>> = {};
  const sheetFor = ({ scheme, colors }: Theme) =>
    (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useAppearance().theme);
  };
}
