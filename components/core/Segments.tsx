import { View } from 'react-native';
import { CARD_SHADOW, radius, space } from '@/theme';
import { themedStyles } from './appearance';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T> {
  label: string;
  choices: readonly T[];
  nameOf: (choice: T) => string;
  value: T;
  onChange: (choice: T) => void;
  onGold?: boolean;
}

export function Segments<T extends string>({
  label,
  choices,
  nameOf,
  value,
  onChange,
  onGold,
}: Props<T>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onGold && styles.frostedTrack]}
    >
      {choices.map((choice) => {
        const chosen = choice === value;
        const color = chosen ? 'onAction' : 'muted';
        return (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={chosen}
            label={nameOf(choice)}
            onPress={() => onChange(choice)}
            style={[
              layout.centered,
              styles.segment,
              chosen && (onGold ? styles.whiteThumb : styles.thumb),
            ]}
          >
            <Text variant="label" color={onGold ? 'night' : color} centered>
              {nameOf(choice)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  frostedTrack: { backgroundColor: colors.frost },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  thumb: { backgroundColor: colors.action },
  whiteThumb: { backgroundColor: colors.white, boxShadow: CARD_SHADOW },
}));
