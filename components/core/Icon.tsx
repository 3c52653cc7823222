import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '@/assets/fonts/Ionicons.json';
import type { ColorName, IconName } from '@/theme';
import { useColors } from './appearance';

/** Only the icons in use. After naming a new one, run `npm run assets:fonts`. */
const Ionicons = createIconSet(glyphs, 'ossia-icons', require('@/assets/fonts/Ionicons.ttf'));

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
