import { View } from 'react-native';
import { useColors } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors().brandTint,
  };
  const [initial] = name.trim().toUpperCase();
  return (
    <View aria-hidden style={[layout.centered, disc]}>
      <Text variant={size > 44 ? 'figure' : 'strong'} color="green">
        {initial}
      </Text>
    </View>
  );
}
