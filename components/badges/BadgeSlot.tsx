import { View } from 'react-native';
import { themedStyles } from '@/components/core/appearance';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { Tappable } from '@/components/core/Tappable';
import { radius, space } from '@/theme';
import { badgeLook } from './badgeLook';
import type { BadgeStanding } from './useBadgeStandings';

interface Props {
  standing: BadgeStanding;
  chosen: boolean;
  onChoose: (badgeId: string) => void;
}

export function BadgeSlot({ standing: { badge, earned, spoken, share }, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { icon, gradient } = badgeLook(badge);
  return (
    <Tappable
      label={spoken}
      onPress={() => onChoose(badge.id)}
      style={[styles.slot, chosen && styles.chosen]}
    >
      {earned ? (
        <Gradient name={gradient} style={styles.face}>
          <Icon name={icon} size={28} color="white" />
        </Gradient>
      ) : (
        <View style={[styles.face, styles.locked]}>
          <View style={[styles.level, { height: `${share * 100}%` }]} />
          <Icon name={icon} size={24} color="outline" />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    aspectRatio: 1,
    padding: space.hair,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.action },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  locked: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.brandTint },
}));
