import { Component, type ReactNode } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { useGo } from '@/lib/navigation';
import { useLaunch } from './launch';

function WayBack({ onLeave }: { onLeave: () => void }) {
  const t = useT();
  const go = useGo();
  const leaveRound = useLaunch(({ rest }) => rest?.leaveRound);
  function leave() {
    leaveRound?.();
    go.home();
    onLeave();
  }
  return (
    <Frame>
      <EmptyState
        icon="construct"
        heading={1}
        title={t('trouble.crashed')}
        hint={t('trouble.crashedHint')}
      >
        <Button icon="home" label={t('trouble.backHome')} onPress={leave} />
      </EmptyState>
    </Frame>
  );
}

/** Keeps a screen that throws from taking the app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    return this.state.crashed ? (
      <WayBack onLeave={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
