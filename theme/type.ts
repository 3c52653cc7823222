export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const fontFiles = {
  [fontFamilies.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};

/** `largest` is the size at which a style stops following the reader's text setting. */
export const textStyles = {
  tab: { size: 10, largest: 12, weight: 'medium' },
  caption: { size: 12, largest: 24, weight: 'regular' },
  small: { size: 14, largest: 28, weight: 'regular' },
  label: { size: 14, largest: 28, weight: 'bold' },
  body: { size: 16, largest: 32, weight: 'regular' },
  strong: { size: 16, largest: 30, weight: 'bold' },
  heading: { size: 18, largest: 30, weight: 'bold' },
  figure: { size: 22, largest: 34, weight: 'bold' },
  title: { size: 28, largest: 34, weight: 'bold' },
  headword: { size: 34, largest: 48, weight: 'bold' },
  hero: { size: 56, largest: 56, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof textStyles;
export type FontWeight = keyof typeof fontFamilies;
