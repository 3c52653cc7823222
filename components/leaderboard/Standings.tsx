import { StyleSheet, View } from 'react-native';
import type { Standing } from '@/api/gameNetwork';
import { useCramped, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { radius, space } from '@/theme';
import { Avatar } from './Avatar';

const STEPS = [
  { place: 1, gradient: 'silver', height: 84, avatar: 56 },
  { place: 0, gradient: 'gold', height: 116, avatar: 72 },
  { place: 2, gradient: 'bronze', height: 64, avatar: 56 },
] as const;

export function Standings({ top }: { top: Standing[] }) {
  const t = useT();
  const cramped = useCramped();
  const onPodium = cramped ? 0 : STEPS.length;
  const spoken = ({ rank, player, score }: Standing) =>
    ({
      accessible: true,
      role: 'group',
      'aria-label': t('boards.standing', { rank, name: player.name, score }),
    }) as const;

  return (
    <View style={layout.stack}>
      <View style={styles.podium}>
        {STEPS.slice(0, onPodium).map(({ place, gradient, height, avatar }) => {
          const standing = top[place];
          return (
            <View
              key={place}
              {...(standing && spoken(standing))}
              style={[layout.fill, layout.tightStack]}
            >
              {standing && (
                <View style={layout.centered}>
                  {place === 0 && <Icon name="trophy" color="star" />}
                  <Avatar name={standing.player.name} size={avatar} />
                  <Text variant="label" centered numberOfLines={1}>
                    {standing.player.name}
                  </Text>
                  <Text variant="label" color="green">
                    {standing.score}
                  </Text>
                </View>
              )}
              <Gradient name={gradient} style={[layout.centered, styles.step, { height }]}>
                <Text variant="title" color="night">
                  {standing?.rank}
                </Text>
              </Gradient>
            </View>
          );
        })}
      </View>
      {top.length > onPodium && (
        <Card>
          {top.slice(onPodium).map((standing) => (
            <View key={standing.player.id} {...spoken(standing)} style={layout.row}>
              <Text variant="label" color="muted" centered style={styles.rank}>
                {standing.rank}
              </Text>
              {!cramped && <Avatar name={standing.player.name} />}
              <Text variant="label" numberOfLines={2} style={layout.fill}>
                {standing.player.name}
              </Text>
              <Text variant="strong" color="green">
                {standing.score}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  step: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  rank: { minWidth: space.lg },
});
