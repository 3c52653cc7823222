import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { space } from '@/theme';

export function SettingGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.group}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.divided]}>{row}</View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 0, paddingVertical: space.xs },
  row: { gap: space.sm, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
