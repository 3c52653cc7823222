import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import { waitForNextFrame } from '@/lib/scheduling';
import { useLaunch } from './launch';

/** After start-up, mounts one tab a frame, so that no tab has to mount on its first tap. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']) {
  const prefetchSavedIndex = useLaunch(({ rest }) => rest?.prefetchSavedIndex);

  const preloadTabs = useEffectEvent(async () => {
    for (const tabName of navigation.getState().routeNames.slice(1)) {
      await waitForNextFrame();
      // Stops once the user leaves Home, because a mount would delay their next tap.
      if (!navigation.isFocused() || navigation.getState().index !== 0) return;
      navigation.preload(tabName);
    }
  });

  useEffect(() => {
    void prefetchSavedIndex?.().then(() => preloadTabs());
  }, [prefetchSavedIndex]);
}
