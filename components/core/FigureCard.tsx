import { StyleSheet } from 'react-native';
import { space, type IconName, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  figure: string | number;
  caption: string;
}

export function FigureCard({ icon, tone, figure, caption }: Props) {
  return (
    <Card accessible role="group" aria-label={`${caption}: ${figure}`} style={styles.card}>
      <Icon name={icon} color={tone === 'amber' ? 'star' : tone} />
      <Text variant="figure">{figure}</Text>
      <Text variant="caption" color="muted" centered>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
