import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { deckSourceOf, timeLeft, type Round } from '@/engine/round';
import { leavingKeepsScore } from '@/engine/roundReducer';
import { useBackButton } from '@/lib/backButton';
import { showDialog } from '@/store/overlays';
import { leaveRound, sendToRound } from '@/store/round';

const resume = () => sendToRound({ type: 'resume' });

/** Takes the question's place, so that a pause buys no thinking time. */
export function PausedView({ round }: { round: Round }) {
  const t = useT();
  useBackButton(resume);
  const standing = [t('common.points', { count: round.score })];
  if (!round.showingFeedback)
    standing.push(t('game.secondsLeft', { count: Math.ceil(timeLeft(round, 0) / 1000) }));

  const confirmLeaving = () =>
    showDialog({
      icon: 'exit-outline',
      tone: 'red',
      title: t('pause.leaveTitle'),
      message: t(
        deckSourceOf(round)?.occasion.kind === 'match' ? 'pause.leaveMatch' : 'pause.leaveMessage',
      ),
      confirm: { label: t('pause.leave'), destructive: true, onPress: leaveRound },
      cancelLabel: t('pause.stay'),
    });

  return (
    <Frame background="surface">
      <EmptyState
        icon="pause"
        heading={1}
        title={t('pause.title')}
        hint={`${standing.join(' · ')}\n${t('pause.hint')}`}
      >
        <Button icon="play" label={t('pause.resume')} onPress={resume} />
        {leavingKeepsScore(round) ? (
          <Button look="outline" icon="flag-outline" label={t('pause.end')} onPress={leaveRound} />
        ) : (
          <Button
            look="outline"
            icon="exit-outline"
            label={t('pause.leave')}
            onPress={confirmLeaving}
          />
        )}
      </EmptyState>
    </Frame>
  );
}
