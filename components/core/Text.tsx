import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { IN_ITALIAN } from '@/lib/accessibility';
import {
  fontFamilies,
  textStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';
import { useAppearance } from './appearance';

/** A cautious average width of Inter's letters, as a share of the font size. */
const LETTER_WIDTH = 0.62;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  centered?: boolean;
  italian?: boolean;
  heading?: 1 | 2;
  /** Points of the column that other things take. The text shrinks so that no word breaks. */
  fitBeside?: number;
}

const sheets = new Map<string, TextStyle>();

/** Registered styles become shared CSS classes on the web, which is far cheaper than inline ones. */
function lookOf(fontFamily: string, fontSize: number, color: string, centered: boolean) {
  const key = `${fontFamily} ${fontSize} ${color} ${centered}`;
  const lineHeight = Math.round(fontSize * (fontSize > 20 ? 1.22 : 1.4));
  const look =
    sheets.get(key) ??
    StyleSheet.create({
      look: { fontFamily, fontSize, lineHeight, color, textAlign: centered ? 'center' : 'left' },
    }).look;
  sheets.set(key, look);
  return look;
}

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  centered = false,
  italian,
  heading,
  fitBeside,
  style,
  ...props
}: Props) {
  const { theme, textScale, columnWidth } = useAppearance();
  const preset = textStyles[variant];
  let size = Math.min(preset.size * textScale, preset.largest);
  if (fitBeside !== undefined) {
    const longestWord = Math.max(
      ...String(props.children)
        .split(/\s/)
        .map((word) => word.length),
    );
    size = Math.min(size, (columnWidth - fitBeside) / (longestWord * LETTER_WIDTH));
  }
  return (
    <NativeText
      // The reader's setting is already in the size, the same way on every platform.
      allowFontScaling={false}
      {...(italian && IN_ITALIAN)}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        lookOf(
          fontFamilies[weight ?? preset.weight],
          Math.floor(size),
          theme.colors[color],
          centered,
        ),
        style,
      ]}
      {...props}
    />
  );
}
