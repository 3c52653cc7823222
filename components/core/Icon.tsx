import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName, IconName } from '@/theme';
import { useColors } from './appearance';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const iconFontFiles = Ionicons.font;

/** Always decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
