import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type IconName } from '@/theme';
import { useColors, useT } from './appearance';
import { SoftDisc } from './Emblem';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** 1 when this is all that the screen shows. */
  heading?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, heading = 2, children }: Props) {
  return (
    <View style={styles.state}>
      <SoftDisc icon={icon} tone="green" size={88} />
      <Text variant="heading" heading={heading} centered>
        {title}
      </Text>
      <Text variant="small" color="muted" centered style={styles.hint}>
        {hint}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading() {
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={useT()('common.loading')}
        size="large"
        color={useColors().action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  hint: { maxWidth: 320 },
  actions: { width: 280, maxWidth: '100%', gap: space.md, marginTop: space.sm },
});
