import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { radius, space } from '@/theme';

export function PlayBanner({ onPress }: { onPress: () => void }) {
  const t = useT();
  const styles = useStyles();
  return (
    <Tappable label={t('home.play')} onPress={onPress}>
      <Gradient name="brand" style={[layout.row, styles.banner]}>
        <View style={layout.fill}>
          <Text variant="figure" color="night">
            {t('home.play')}
          </Text>
          <Text variant="small" color="night">
            {t('home.playHint')}
          </Text>
        </View>
        <View style={[layout.centered, styles.disc]}>
          <Icon name="play" size={24} color="night" />
        </View>
      </Gradient>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { padding: space.gutter, borderRadius: radius.card },
  disc: {
    width: 50,
    height: 50,
    paddingLeft: 3,
    borderRadius: radius.circle,
    backgroundColor: colors.white,
  },
}));
