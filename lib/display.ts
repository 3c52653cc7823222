import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useWindowDimensions } from 'react-native';
import type { Theme } from '@/theme';

export { useLocales } from 'expo-localization';

export interface Surroundings {
  theme: Theme;
  followsSystem: boolean;
  language: string;
}

export const useTextScale = () => useWindowDimensions().fontScale;

/** Matches what the system draws for us: the root view, the keyboard and share sheets. */
export function dressSurroundings({ theme, followsSystem }: Surroundings) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.scheme);
  void setBackgroundColorAsync(theme.colors.page);
}

export const HAS_NATIVE_ANIMATION = true;
