import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Pop } from '@/components/core/Pop';

export function Hearts({ left, total }: { left: number; total: number }) {
  const t = useT();
  return (
    <View
      accessible
      role="img"
      aria-label={t('game.livesLeft', { left, count: total })}
      style={layout.tightRow}
    >
      {Array.from({ length: total }, (_, index) =>
        index < left ? (
          <Icon key={index} name="heart" color="heart" />
        ) : (
          <Pop key={index} from={1.9}>
            <Icon name="heart-outline" color="outline" />
          </Pop>
        ),
      )}
    </View>
  );
}
