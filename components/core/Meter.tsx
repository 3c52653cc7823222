import { View } from 'react-native';
import { radius, type GradientName } from '@/theme';
import { themedStyles } from './appearance';
import { Gradient } from './Gradient';

/** A bar for a figure that the text beside it already gives. */
export function Meter({ share, gradient = 'brand' }: { share: number; gradient?: GradientName }) {
  const styles = useMeterStyles();
  return (
    <View style={styles.track}>
      {share > 0 && (
        <Gradient
          name={gradient}
          direction="across"
          style={[styles.fill, { width: `${share * 100}%` }]}
        />
      )}
    </View>
  );
}

export const useMeterStyles = themedStyles((colors) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.circle,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', minWidth: 10, borderRadius: radius.circle },
}));
