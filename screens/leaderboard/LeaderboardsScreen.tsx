import { useState } from 'react';
import { useT } from '@/components/core/appearance';
import { EmptyState } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { GradientHeader } from '@/components/core/GradientHeader';
import { Segments } from '@/components/core/Segments';
import { NetworkState } from '@/components/leaderboard/NetworkState';
import { OwnBest } from '@/components/leaderboard/OwnBest';
import { Standings } from '@/components/leaderboard/Standings';
import { useNetworkData } from '@/components/leaderboard/useNetworkData';
import { BOARD_IDS, type BoardId } from '@/engine/modes';

export function LeaderboardsScreen() {
  const t = useT();
  const [boardId, setBoardId] = useState<BoardId>('easy');
  const { result, reload } = useNetworkData(boardId, (network) => network.getBoard(boardId));
  const board = result.status === 'ready' ? result.data : null;

  return (
    <Frame
      cap="gold"
      hero={
        <GradientHeader
          cap="gold"
          title={t('tabs.Leaderboards')}
          subtitle={t('boards.subtitle')}
          icon="trophy-outline"
        >
          <Segments
            onGold
            label={t('modes.title')}
            choices={BOARD_IDS}
            nameOf={(id) => t(`mode.${id}`)}
            value={boardId}
            onChange={setBoardId}
          />
        </GradientHeader>
      }
      footer={<OwnBest boardId={boardId} standing={board?.own ?? null} />}
    >
      {result.status !== 'ready' && <NetworkState status={result.status} onRetry={reload} />}
      {board &&
        (board.top.length > 0 ? (
          <Standings top={board.top} />
        ) : (
          <EmptyState icon="podium" title={t('boards.empty')} hint={t('boards.emptyHint')} />
        ))}
    </Frame>
  );
}
