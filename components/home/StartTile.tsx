import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/core/Card';
import type { EmblemLook } from '@/components/core/Emblem';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { radius, space } from '@/theme';

interface Props extends EmblemLook {
  title: string;
  caption: string;
  onPress: () => void;
}

export function StartTile({ title, caption, icon, gradient, onPress }: Props) {
  return (
    <TappableCard label={`${title}. ${caption}`} onPress={onPress} style={styles.tile}>
      <Gradient name={gradient} style={[layout.centered, styles.picture]}>
        <Icon name={icon} size={36} color="white" />
      </Gradient>
      <View style={styles.words}>
        <Text variant="label" centered>
          {title}
        </Text>
        <Text variant="caption" color="muted" centered>
          {caption}
        </Text>
      </View>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: space.xs },
  picture: { height: 76, borderRadius: radius.tile },
  words: { paddingVertical: space.sm },
});
