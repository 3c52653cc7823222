import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';

/** Replaces `module.addEventListener`. Returns a function that lists the listeners of an event. */
function captureListeners(module) {
  const subscriptions = new Set();
  jest.spyOn(module, 'addEventListener').mockImplementation((type, listener) => {
    const subscription = { type, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
  return (type) =>
    [...subscriptions].filter((each) => each.type === type).map(({ listener }) => listener);
}

const getAppStateListeners = captureListeners(AppState);
const getBackListeners = captureListeners(BackHandler);
const getLinkListeners = captureListeners(Linking);
jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);

export const emitAppStateEvent = (type: string, state?: string) =>
  act(async () => getAppStateListeners(type).forEach((listener) => listener(state)));

export const openLink = (url: string) =>
  act(async () => getLinkListeners('url').forEach((listener) => listener({ url })));

/** As on Android, the newest listener runs first, and one that returns true stops the event. */
export const pressBackButton = () =>
  act(async () => {
    getBackListeners('hardwareBackPress').findLast((listener) => listener());
  });
