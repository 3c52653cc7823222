import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type IconName } from '@/theme';
import { themedStyles, useCramped } from './appearance';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type Cap = 'deep' | 'gold';

interface Props {
  title: string;
  subtitle: string;
  cap?: Cap;
  icon?: IconName;
  actions?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({ title, subtitle, cap = 'deep', icon, actions, children }: Props) {
  const styles = useHeaderStyles();
  const cramped = useCramped();
  const color = cap === 'deep' ? 'white' : 'night';
  return (
    <Gradient name={cap} direction="across" style={styles.header}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="title" color={color} heading={1}>
            {title}
          </Text>
          <Text variant="small" color={color}>
            {subtitle}
          </Text>
        </View>
        {actions}
        {icon && !cramped && (
          <View style={[styles.square, cap === 'gold' && styles.frosted]}>
            <Icon name={icon} size={24} color={color} />
          </View>
        )}
      </View>
      {children}
    </Gradient>
  );
}

export const useHeaderStyles = themedStyles((colors) => ({
  header: {
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    borderBottomLeftRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
  },
  square: {
    minWidth: 48,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.glass,
  },
  frosted: { backgroundColor: colors.frost },
}));
