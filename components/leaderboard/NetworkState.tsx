import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState, Loading } from '@/components/core/EmptyState';
import { useGo } from '@/lib/navigation';
import type { NetworkStatus } from './useNetworkData';
import { useSignIn } from './useSignIn';

/** What stands in for the game network's data when there is none to show. */
export function NetworkState({ status, onRetry }: { status: NetworkStatus; onRetry: () => void }) {
  const t = useT();
  const go = useGo();
  const { signInNow } = useSignIn();
  switch (status) {
    case 'loading':
      return <Loading />;
    case 'unavailable':
      return (
        <EmptyState
          icon="podium"
          title={t('network.unavailable')}
          hint={t('network.unavailableHint')}
        >
          <Button
            icon="people"
            label={t('home.challengeFriend')}
            onPress={() => go.to('ChallengeHub')}
          />
        </EmptyState>
      );
    case 'signedOut':
      return (
        <EmptyState
          icon="game-controller"
          title={t('network.signInTitle')}
          hint={t('network.signInHint')}
        >
          <Button label={t('network.signIn')} onPress={signInNow} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline"
          title={t('common.noConnection')}
          hint={t('network.failedHint')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      );
  }
}
