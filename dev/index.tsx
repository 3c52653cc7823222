import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { Services } from '@/api/services';
import { App } from '@/app/App';
import { isOffline } from '@/lib/connection';
import { sendOutbox } from '@/store/gameNetwork';
import { DevPanel } from './DevPanel';
import { createLocalBilling } from './localBilling';
import { createLocalGameNetwork } from './localGameNetwork';
import { DEV_PROMO_PORT } from './promo';
import { createSwitches } from './switches';

const SWITCHES_KEY = 'dev.switches';

// The promo server runs beside the bundler, wherever this device found that.
const host = globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0];
const promoUrl = process.env.EXPO_PUBLIC_PROMO_URL ?? `http://${host}:${DEV_PROMO_PORT}`;

const switches = createSwitches();
void AsyncStorage.getItem(SWITCHES_KEY).then((saved) =>
  switches.setState(JSON.parse(saved ?? '{}')),
);
switches.subscribe((values) => {
  AsyncStorage.setItem(SWITCHES_KEY, JSON.stringify(values)).catch(() => {});
  // On a phone, the app would learn of such a change on reconnecting or returning to the foreground.
  void sendOutbox();
});

const services: Services = {
  promoUrl,
  billing: createLocalBilling(switches, promoUrl),
  gameNetwork: createLocalGameNetwork(switches, isOffline),
};

registerRootComponent(function DevApp() {
  return (
    <>
      <App services={services} />
      <DevPanel switches={switches} />
    </>
  );
});
