import { View } from 'react-native';
import { useAppearance, useCramped } from '@/components/core/appearance';
import { Emblem } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import type { Badge } from '@/engine/badges';
import { badgeLook } from './badgeLook';

export function BadgeSummary({ badge, earned }: { badge: Badge; earned: boolean }) {
  const { language } = useAppearance();
  const cramped = useCramped();
  const { icon, gradient } = badgeLook(badge);
  return (
    <View style={layout.row}>
      {!cramped && <Emblem icon={icon} gradient={earned ? gradient : 'silver'} />}
      <View style={layout.fill}>
        <Text variant="strong">{badge.title[language]}</Text>
        <Text variant="small" color="muted">
          {badge.condition[language]}
        </Text>
      </View>
    </View>
  );
}
