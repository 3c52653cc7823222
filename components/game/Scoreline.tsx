import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { Pop } from '@/components/core/Pop';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import { MODES } from '@/engine/modes';
import { questionNumber, scoreToBeat } from '@/engine/round';
import { useDeferredRound } from '@/store/round';
import { space } from '@/theme';
import { Hearts } from './Hearts';

const SHORTEST_STREAK = 3;

export function Scoreline() {
  const t = useT();
  const round = useDeferredRound();
  if (!round) return null;
  const { source, livesLeft, streak } = round;
  const { lives } = MODES[round.mode];
  const number = questionNumber(round);
  const target = scoreToBeat(round);
  return (
    <View style={[layout.spread, styles.line]}>
      <View style={[layout.wrap, layout.shrink]}>
        {lives !== null && livesLeft !== null && <Hearts left={livesLeft} total={lives} />}
        <Text variant="small" weight="medium" color="muted">
          {source.kind === 'list'
            ? t('game.questionOf', { number, total: source.wordIds.length })
            : t('game.question', { number })}
        </Text>
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        {target !== null && (
          <Tag tone="blue" icon="flag" text={t('game.toBeat', { score: target })} />
        )}
        {target === null && streak >= SHORTEST_STREAK && (
          <Pop key={streak}>
            <Tag tone="amber" icon="flame" text={`×${streak}`} />
          </Pop>
        )}
        <Text variant="label">{t('common.points', { count: round.score })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 26, marginTop: -space.md } });
