import { View } from 'react-native';
import { useAppearance, useT } from '@/components/core/appearance';
import { TappableCard } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Tag } from '@/components/core/Tag';
import { Text } from '@/components/core/Text';
import { encodeChallenge } from '@/engine/challengeCode';
import type { Challenge } from '@/engine/challenges';
import { formatDate } from '@/lib/dates';
import { useGo } from '@/lib/navigation';
import { DuelTag } from './DuelTag';

export function PastChallenge({ challenge }: { challenge: Challenge }) {
  const t = useT();
  const go = useGo();
  const { language } = useAppearance();
  const { code, kind, myScore, creatorScore, createdAt } = challenge;
  const origin = `${t(`challenge.kind.${kind}`)} · ${formatDate(createdAt, language)}`;
  const points = t('common.points', { count: myScore });
  const shareOwnScore = () =>
    go.to('ShareCode', { code: encodeChallenge({ ...challenge, creatorScore: myScore }) });
  return (
    <TappableCard
      label={`${code}. ${origin}. ${points}`}
      onPress={shareOwnScore}
      style={layout.spread}
    >
      <View style={layout.shrink}>
        <Text variant="strong">{code}</Text>
        <Text variant="caption" color="muted">
          {origin}
        </Text>
      </View>
      {kind === 'received' ? (
        <DuelTag mine={myScore} theirs={creatorScore} />
      ) : (
        <Tag text={points} />
      )}
    </TappableCard>
  );
}
