import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'round';

/** Expo's own hook throws in a browser that refuses the lock. */
export function useAwakeWhile(playing: boolean) {
  useEffect(() => {
    if (!playing) return;
    const asked = activateKeepAwakeAsync(TAG).catch(() => {});
    return () => void asked.then(() => deactivateKeepAwake(TAG)).catch(() => {});
  }, [playing]);
}
