import type { ColorName, IconName } from '@/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';

export function IconButton({
  icon,
  color,
  style,
  ...props
}: TappableProps & { icon: IconName; color?: ColorName }) {
  return (
    <Tappable style={[layout.centered, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}
