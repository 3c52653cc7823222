import { create } from 'zustand';

export const SWITCHES = {
  purchase: ['succeeds', 'cancelled', 'refused', 'offline'],
  earlierPurchase: ['none', 'owned'],
  session: ['signed out', 'signed in', 'declines'],
  connection: ['online', 'slow', 'hangs', 'offline'],
  player: ['Test player A', 'Test player B'],
} as const;

export type Switches = { [Name in keyof typeof SWITCHES]: (typeof SWITCHES)[Name][number] };

/** How the stand-ins behave. The dev panel and the tests set it. */
export const createSwitches = () =>
  create<Switches>(() => ({
    purchase: 'succeeds',
    earlierPurchase: 'none',
    session: 'signed out',
    connection: 'online',
    player: 'Test player A',
  }));

export type SwitchStore = ReturnType<typeof createSwitches>;
