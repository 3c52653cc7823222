import { StyleSheet } from 'react-native';
import { useColors } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { radius, space, type IconName, type Tone } from '@/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

export function StatusChip({ icon, tone, label, onPress }: Props) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[layout.tightRow, styles.chip, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="small" weight="semibold" color={tone} style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
