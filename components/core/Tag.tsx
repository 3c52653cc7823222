import { StyleSheet, View } from 'react-native';
import { radius, space, type IconName, type Tone } from '@/theme';
import { useColors } from './appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const NEUTRALS = { grey: ['muted', 'well'], glass: ['white', 'glass'] } as const;

interface Props {
  text: string;
  tone?: Tone | keyof typeof NEUTRALS;
  icon?: IconName;
}

export function Tag({ text, tone = 'grey', icon }: Props) {
  const [color, fill] =
    tone === 'grey' || tone === 'glass' ? NEUTRALS[tone] : ([tone, `${tone}Fill`] as const);
  return (
    <View style={[layout.tightRow, styles.tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.slot,
  },
});
