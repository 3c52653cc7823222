import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// Left on, NetInfo pings Google every minute. With it off, only `isConnected` means anything.
configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, and the request itself decides. */
export const isOffline = async () => (await refresh()).isConnected === false;

export const onReconnect = (listener: () => void) =>
  addEventListener(({ isConnected }) => {
    if (isConnected) listener();
  });
