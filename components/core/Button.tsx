import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type ColorName, type IconName } from '@/theme';
import { themedStyles, useColors, useCramped } from './appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onAction',
  danger: 'onAction',
  outline: 'ink',
  quiet: 'green',
  disabled: 'muted',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'primary', icon, disabled, busy, style }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const cramped = useCramped();
  const shown = disabled ? 'disabled' : look;
  const color = LABEL_COLORS[shown];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, styles[shown], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && !cramped && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} centered style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.brand },
  quiet: {},
  disabled: { backgroundColor: colors.border },
}));
