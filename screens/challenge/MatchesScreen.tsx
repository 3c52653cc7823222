import { useState } from 'react';
import type { Match } from '@/api/gameNetwork';
import { MatchCard } from '@/components/challenge/MatchCard';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { ButtonBar, Frame } from '@/components/core/Frame';
import { IconButton } from '@/components/core/IconButton';
import { InnerHeader } from '@/components/core/InnerHeader';
import { layout } from '@/components/core/layout';
import { Section } from '@/components/core/Section';
import { NetworkState } from '@/components/leaderboard/NetworkState';
import { useNetworkData } from '@/components/leaderboard/useNetworkData';
import { useGo } from '@/lib/navigation';
import { callNetwork, queuedTurn, useOutbox, usePlayer } from '@/store/gameNetwork';
import { showToast } from '@/store/overlays';
import { freshDeal } from '@/store/plans';

const STAGES = ['yourTurn', 'waiting', 'finished'] as const;

function stageOf({ ownScore, opponentScore }: Match) {
  if (ownScore === null) return 'yourTurn';
  return opponentScore === null ? 'waiting' : 'finished';
}

function MatchList({ listed, playerId }: { listed: Match[]; playerId: string }) {
  const t = useT();
  const go = useGo();
  const outbox = useOutbox();
  if (listed.length === 0)
    return (
      <EmptyState icon="game-controller" title={t('matches.empty')} hint={t('hub.matchHint')} />
    );

  const queuedFor = (match: Match) => queuedTurn(outbox, match.id, playerId);
  const matches = listed.map((match) => ({
    ...match,
    ownScore: match.ownScore ?? queuedFor(match)?.score ?? null,
  }));
  const play = ({ id, seed, bankVersion, opponentScore }: Match) =>
    go.to('Countdown', {
      occasion: { kind: 'match', matchId: id, playerId, scoreToBeat: opponentScore },
      deal: { seed, bankVersion },
    });

  return STAGES.map((stage) => {
    const atStage = matches.filter((match) => stageOf(match) === stage);
    return (
      atStage.length > 0 && (
        <Section key={stage} title={t(`matches.${stage}`)}>
          {atStage.map((match) => (
            <MatchCard
              key={match.id}
              match={match}
              isQueued={queuedFor(match) !== undefined}
              onPlay={() => play(match)}
            />
          ))}
        </Section>
      )
    );
  });
}

export function MatchesScreen() {
  const t = useT();
  const player = usePlayer();
  const { result, reload } = useNetworkData('matches', (network) => network.listMatches());
  const [isInviting, setInviting] = useState(false);

  async function invite() {
    setInviting(true);
    await callNetwork((network) => network.inviteMatch(freshDeal())).then(reload, () =>
      showToast({ message: t('common.noConnection') }),
    );
    setInviting(false);
  }

  return (
    <Frame
      header={
        <InnerHeader
          title={t('matches.title')}
          subtitle={player?.name}
          action={<IconButton icon="refresh" label={t('matches.refresh')} onPress={reload} />}
        />
      }
      footer={
        player && (
          <ButtonBar>
            <Button
              icon="person-add"
              label={t('matches.invite')}
              busy={isInviting}
              onPress={invite}
              style={layout.grow}
            />
          </ButtonBar>
        )
      }
    >
      {result.status === 'ready' ? (
        player && <MatchList listed={result.data} playerId={player.id} />
      ) : (
        <NetworkState status={result.status} onRetry={reload} />
      )}
    </Frame>
  );
}
