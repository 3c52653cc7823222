import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { useCramped } from './appearance';

/** Equal columns, which become one when text is large. */
export function Grid({ columns = 2, children }: { columns?: number; children: ReactNode }) {
  const width = `${Math.floor(1000 / (useCramped() ? 1 : columns)) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
