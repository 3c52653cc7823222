import type { ComponentType } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState, Loading } from '@/components/core/EmptyState';
import { Frame } from '@/components/core/Frame';
import { loadRest, useLaunch, type Rest } from './launch';

function Waiting() {
  const t = useT();
  const failed = useLaunch(({ restFailed }) => restFailed);
  return (
    <Frame>
      {failed ? (
        <EmptyState
          icon="cloud-offline"
          heading={1}
          title={t('trouble.notLoaded')}
          hint={t('trouble.notLoadedHint')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={loadRest} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Frame>
  );
}

/** A screen of the second stage. `React.lazy` would hold each one back for 300 ms on first use. */
export function later(name: Extract<keyof Rest, `${string}Screen`>) {
  return function LaterScreen(props: object) {
    const Screen = useLaunch(({ rest }) => rest?.[name]) as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <Waiting />;
  };
}
