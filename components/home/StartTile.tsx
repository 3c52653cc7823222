import { View } from 'react-native';
import { TappableCard } from '@/components/core/Card';
import { Emblem, type EmblemLook } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';

interface Props extends EmblemLook {
  title: string;
  caption: string;
  onPress: () => void;
}

export function StartTile({ title, caption, onPress, ...look }: Props) {
  return (
    <TappableCard label={`${title}. ${caption}`} onPress={onPress} style={layout.grow}>
      <Emblem {...look} size={44} />
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </TappableCard>
  );
}
