import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/lib/accessibility';
import { fontFamilies, radius, space, textStyles, type IconName } from '@/theme';
import { themedStyles, useAppearance } from './appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

/** For words and codes, which the keyboard must neither correct nor suggest. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

interface Props extends TextInputProps {
  label: string;
  /** Where the placeholder or a heading already says what the field is for. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, error, trailing, style, onBlur, ...props }: Props) {
  const styles = useStyles();
  const { theme, textScale } = useAppearance();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const fontSize = Math.min(textStyles.body.size * textScale, textStyles.body.largest);
  return (
    <View style={layout.tightStack}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.well, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={theme.colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize }, style]}
          {...props}
        />
        {trailing}
      </View>
      {error && (
        <Text role="alert" variant="small" weight="medium" color="red">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.action, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.sm,
    fontFamily: fontFamilies.medium,
    color: colors.ink,
    // The well's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
