import { useEffectEvent, useLayoutEffect } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { PausedView } from '@/components/game/PausedView';
import { PlayView } from '@/components/game/PlayView';
import { hasLapsed } from '@/engine/roundReducer';
import { useAwakeWhile } from '@/lib/keepAwake';
import { useGo } from '@/lib/navigation';
import { usePlay } from '@/store/round';

export function GameScreen() {
  const t = useT();
  const go = useGo();
  const round = usePlay((play) => play.round);
  const isFinished = round?.state === 'finished' && !round.showingFeedback;
  const wasLeft = !round || (round.state === 'abandoned' && !hasLapsed(round));
  useAwakeWhile(round?.state === 'running');

  const moveOn = useEffectEvent(() => (isFinished ? go.toStage('Results') : go.home()));
  useLayoutEffect(() => {
    if (isFinished || wasLeft) moveOn();
  }, [isFinished, wasLeft]);

  if (isFinished || wasLeft) return null;
  if (round.state === 'abandoned') {
    return (
      <Frame background="surface">
        <EmptyState
          icon="hourglass"
          heading={1}
          title={t('pause.lapsed')}
          hint={t('pause.lapsedHint')}
        >
          <Button icon="home" label={t('tabs.Home')} onPress={go.home} />
        </EmptyState>
      </Frame>
    );
  }
  return round.state === 'paused' ? <PausedView round={round} /> : <PlayView round={round} />;
}
