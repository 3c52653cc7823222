import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { today } from './clock';

/** Tells when the player looks away or comes back, and returns a way to stop listening. */
export function watchPresence(onChange: (present: boolean) => void) {
  const subscriptions = [watchForeground(onChange)];
  if (Platform.OS === 'android') {
    // The notification shade changes no state on Android; it only takes the focus.
    subscriptions.push(
      AppState.addEventListener('blur', () => onChange(false)),
      AppState.addEventListener('focus', () => onChange(true)),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Unlike `watchPresence`, ignores a loss of window focus, which every Android dialog causes. */
export const watchForeground = (onChange: (isForeground: boolean) => void) =>
  AppState.addEventListener('change', (state) => onChange(state === 'active'));

function watchDate(check: () => void) {
  const timer = setInterval(check, 60_000);
  const stopWatching = watchPresence(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

export const useToday = () => useSyncExternalStore(watchDate, today);
