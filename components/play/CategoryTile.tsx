import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { TappableCard } from '@/components/core/Card';
import type { EmblemLook } from '@/components/core/Emblem';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { CARD_SHADOW, radius, space } from '@/theme';

interface Props extends EmblemLook {
  name: string;
  wordCount: number;
  state: 'idle' | 'chosen' | 'locked';
  onPress: () => void;
}

export function CategoryTile({ name, wordCount, icon, gradient, state, onPress }: Props) {
  const t = useT();
  const styles = useStyles();
  const size = t('common.words', { count: wordCount });
  const semantics =
    state === 'locked'
      ? { label: `${name}, ${size}, ${t('word.locked')}` }
      : ({
          label: `${name}, ${size}`,
          role: 'checkbox',
          'aria-checked': state === 'chosen',
        } as const);

  return (
    <TappableCard
      {...semantics}
      onPress={onPress}
      style={[styles.tile, state === 'chosen' && styles.chosenTile]}
    >
      <Gradient
        name={gradient}
        style={[layout.centered, styles.picture, state === 'locked' && styles.faded]}
      >
        <Icon name={icon} size={42} color="white" />
      </Gradient>
      <View style={[layout.centered, styles.mark, styles[state]]}>
        {state === 'chosen' && <Icon name="checkmark" size={18} color="onAction" />}
        {state === 'locked' && <Icon name="lock-closed" size={14} color="night" />}
      </View>
      <View style={styles.pill}>
        <Text variant="caption" weight="bold" color={state === 'locked' ? 'muted' : 'green'}>
          {size}
        </Text>
      </View>
      <Text variant="strong" centered style={styles.name}>
        {name}
      </Text>
    </TappableCard>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, gap: 0, padding: space.xs, borderWidth: 2 },
  chosenTile: { borderColor: colors.action, backgroundColor: colors.brandTint },
  picture: { height: 96, borderRadius: radius.tile - 2 },
  faded: { opacity: 0.55 },
  mark: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    width: 28,
    height: 28,
    borderRadius: radius.circle,
    borderWidth: 2,
    borderColor: colors.white,
  },
  idle: { backgroundColor: colors.glass },
  chosen: { backgroundColor: colors.action },
  locked: { backgroundColor: colors.white },
  pill: {
    alignSelf: 'center',
    marginTop: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.circle,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  name: { paddingVertical: space.sm },
}));
