import { PastChallenge } from '@/components/challenge/PastChallenge';
import { ActionCard } from '@/components/core/ActionCard';
import { useT } from '@/components/core/appearance';
import { EmptyState } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Notice } from '@/components/core/Notice';
import { Section } from '@/components/core/Section';
import { useSignIn } from '@/components/leaderboard/useSignIn';
import { useGo } from '@/lib/navigation';
import { useChallenges } from '@/store/challenges';
import { useServices } from '@/store/services';

export function ChallengeHubScreen() {
  const t = useT();
  const go = useGo();
  const { requireSignIn } = useSignIn();
  const network = useServices(({ gameNetwork }) => gameNetwork);
  const played = useChallenges((log) => log.played);
  return (
    <Frame header={<InnerHeader title={t('home.multiplayer')} subtitle={t('hub.subtitle')} />}>
      <ActionCard
        icon="qr-code"
        gradient="brand"
        title={t('hub.create')}
        description={t('hub.createHint')}
        onPress={() => go.to('Countdown', { occasion: { kind: 'created' } })}
      />
      <ActionCard
        icon="keypad"
        gradient="amber"
        title={t('enterCode.title')}
        description={t('hub.enterHint')}
        onPress={() => go.to('EnterCode')}
      />
      {network?.supportsMatches ? (
        <ActionCard
          icon="game-controller"
          gradient="indigo"
          title={t('hub.match')}
          description={t('hub.matchHint')}
          onPress={() => requireSignIn(() => go.to('Matches'))}
        />
      ) : (
        <Notice icon="game-controller" message={t(network ? 'hub.noMatches' : 'hub.noNetwork')} />
      )}
      {played.length > 0 ? (
        <Section title={t('hub.past')}>
          {played.map((challenge) => (
            <PastChallenge key={challenge.code} challenge={challenge} />
          ))}
        </Section>
      ) : (
        <EmptyState icon="people" title={t('hub.empty')} hint={t('hub.emptyHint')} />
      )}
    </Frame>
  );
}
