import { View } from 'react-native';
import type { Match } from '@/api/gameNetwork';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Notice } from '@/components/core/Notice';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import { Avatar } from '@/components/leaderboard/Avatar';
import { BANK_VERSION } from '@/lib/bank';
import { DuelTag } from './DuelTag';

interface Props {
  match: Match;
  /** The player's turn has been played, and is still on this device. */
  isQueued: boolean;
  onPlay: () => void;
}

export function MatchCard({
  match: { opponent, ownScore, opponentScore, bankVersion },
  isQueued,
  onPlay,
}: Props) {
  const t = useT();
  function standing() {
    if (ownScore === null)
      return (
        opponentScore !== null && (
          <Tag tone="blue" icon="flag" text={t('game.toBeat', { score: opponentScore })} />
        )
      );
    if (opponentScore === null) return <Tag text={t('matches.youScored', { score: ownScore })} />;
    return <DuelTag mine={ownScore} theirs={opponentScore} />;
  }
  return (
    <Card>
      <View style={layout.wrap}>
        <Avatar name={opponent.name} />
        <Text variant="strong" style={[layout.grow, layout.shrink]}>
          {opponent.name}
        </Text>
        {standing()}
      </View>
      {isQueued && <Notice icon="time" message={t('results.queued')} />}
      {ownScore === null &&
        (bankVersion > BANK_VERSION ? (
          <Notice tone="amber" icon="arrow-up-circle" message={t('enterCode.needsUpdate')} />
        ) : (
          <Button icon="play" label={t('matches.play')} onPress={onPlay} />
        ))}
    </Card>
  );
}
