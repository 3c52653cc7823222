import { View } from 'react-native';
import type { Standing } from '@/api/gameNetwork';
import { themedStyles, useCramped, useT } from '@/components/core/appearance';
import { Gradient } from '@/components/core/Gradient';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import type { BoardId } from '@/engine/modes';
import { useOutbox } from '@/store/gameNetwork';
import { useStats } from '@/store/profile';
import { radius, space } from '@/theme';

export function OwnBest({ boardId, standing }: { boardId: BoardId; standing: Standing | null }) {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const best = useStats().bestScores[boardId];
  const isQueued = useOutbox(({ scores }) => boardId in scores);

  function detail() {
    if (isQueued) return t('boards.queued');
    if (standing) return t('boards.ownRank', { rank: standing.rank, score: standing.score });
    return t(best === undefined ? 'stats.unplayed' : 'boards.onDevice');
  }

  return (
    <Gradient name="deep" direction="across" style={[layout.row, styles.bar]}>
      {!cramped && (
        <View style={[layout.centered, styles.disc]}>
          {standing ? (
            <Text variant="label" color="white">
              {standing.rank}
            </Text>
          ) : (
            <Icon name="person" size={16} color="white" />
          )}
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="label" color="white">
          {t('boards.yourBest')}
        </Text>
        <Text variant="caption" color="white">
          {detail()}
        </Text>
      </View>
      <Text variant="heading" color="white">
        {best ?? standing?.score ?? '–'}
      </Text>
    </Gradient>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    marginHorizontal: space.gutter,
    marginVertical: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.pill,
  },
  disc: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: space.sm,
    borderRadius: radius.circle,
    backgroundColor: colors.glass,
  },
}));
