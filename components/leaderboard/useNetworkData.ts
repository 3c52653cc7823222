import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { GameNetwork } from '@/api/gameNetwork';
import { askNetwork, useOutbox, usePlayer } from '@/store/gameNetwork';
import { useServices } from '@/store/services';

export type NetworkStatus = 'unavailable' | 'signedOut' | 'loading' | 'failed';
export type NetworkData<T> = { status: NetworkStatus } | { status: 'ready'; data: T };

/** Loads on every visit, and again when the topic, the player or the outbox changes. */
export function useNetworkData<T>(topic: string, load: (network: GameNetwork) => Promise<T>) {
  const isAvailable = useServices(({ gameNetwork }) => gameNetwork !== undefined);
  const player = usePlayer();
  const outbox = useOutbox();
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ request: string; result: NetworkData<T> }>();
  const request = player && JSON.stringify([topic, player.id, outbox, attempt]);

  const ask = useEffectEvent(() => askNetwork(load));
  useEffect(() => {
    if (!request || !isFocused) return;
    let isCurrent = true;
    const settle = (result: NetworkData<T>) => isCurrent && setLoaded({ request, result });
    ask().then(
      (data) => settle({ status: 'ready', data }),
      () => settle({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, isFocused]);

  function currentResult(): NetworkData<T> {
    if (!isAvailable) return { status: 'unavailable' };
    if (player === null) return { status: 'signedOut' };
    return loaded && loaded.request === request ? loaded.result : { status: 'loading' };
  }
  return { result: currentResult(), reload: () => setAttempt(attempt + 1) };
}
