import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { gradients, type GradientName } from '@/theme';

const TOP_LEFT = { x: 0, y: 0 };
const ENDS = { diagonal: { x: 1, y: 1 }, across: { x: 1, y: 0 } };

interface Props extends ViewProps {
  name: GradientName;
  direction?: keyof typeof ENDS;
}

export function Gradient({ name, direction = 'diagonal', ...props }: Props) {
  return (
    <LinearGradient colors={gradients[name]} start={TOP_LEFT} end={ENDS[direction]} {...props} />
  );
}
