import { View } from 'react-native';
import type { GradientName, IconName, Tone } from '@/theme';
import { useColors } from './appearance';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { layout } from './layout';

export interface EmblemLook {
  icon: IconName;
  gradient: GradientName;
}

/** A white icon on a gradient tile or disc. */
export function Emblem({
  icon,
  gradient,
  size = 50,
  round,
}: EmblemLook & { size?: number; round?: boolean }) {
  return (
    <Gradient
      name={gradient}
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.32) },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color="white" />
    </Gradient>
  );
}

/** A coloured icon on its pastel, or a grey one. */
export function SoftDisc({ icon, tone, size }: { icon: IconName; tone?: Tone; size: number }) {
  const backgroundColor = useColors()[tone ? (`${tone}Fill` as const) : 'well'];
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone ?? 'muted'} />
    </View>
  );
}
