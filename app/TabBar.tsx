import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import type { TabRoutes } from '@/lib/navigation';
import { space, type IconName } from '@/theme';
import { useTabPreloading } from './useTabPreloading';

const ICONS: Record<keyof TabRoutes, [active: IconName, idle: IconName]> = {
  Home: ['home', 'home-outline'],
  Dictionary: ['book', 'book-outline'],
  Stats: ['stats-chart', 'stats-chart-outline'],
  Badges: ['medal', 'medal-outline'],
  Leaderboards: ['trophy', 'trophy-outline'],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useT();
  const styles = useStyles();
  useTabPreloading(navigation);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const color = active ? 'green' : 'muted';
          const label = t(`tabs.${name}`);
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              label={label}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={[layout.centered, styles.tab, active && styles.active]}
            >
              <Icon name={ICONS[name][active ? 0 : 1]} size={24} color={color} />
              <Text variant="tab" color={color}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  // Equal widths, except that a long label in large text may take more.
  tab: { flexGrow: 1, minWidth: '18%', height: 60, gap: space.hair },
  active: { backgroundColor: colors.brandTint },
}));
