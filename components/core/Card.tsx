import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW, radius, space } from '@/theme';
import { themedStyles } from './appearance';
import { Tappable, type TappableProps } from './Tappable';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TappableCard({ style, ...props }: TappableProps) {
  return <Tappable style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
