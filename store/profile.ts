// The few small records that Home needs. All others load after it has painted.
import { useDeferredValue } from 'react';
import { entitlementRecord } from '@/storage/entitlement';
import { statsRecord } from '@/storage/progress';
import { journalRecord } from '@/storage/rounds';
import { settingsRecord } from '@/storage/settings';
import { mirror } from './disk';

const settings = mirror(settingsRecord);
const entitlement = mirror(entitlementRecord);
export const stats = mirror(statsRecord);
export const journal = mirror(journalRecord);

export const useSettings = settings.useStore;
export const changeSettings = settings.update;

export const useEntitlement = entitlement.useStore;
export const usePremium = () => useEntitlement((state) => state.premium);

const useStatsTally = stats.useStore;
export const useStats = () => useStatsTally((tally) => tally.total);
/** For tabs that stay mounted below a round, so that they do not delay its Results. */
export const useDeferredStats = () => useDeferredValue(useStats());
export const currentStats = () => useStatsTally.getState().total;

export const loadProfile = () =>
  Promise.all([settings, entitlement, stats, journal].map(({ load }) => load()));
