import { getRandomValues } from 'expo-crypto';

export const randomSeed = () => getRandomValues(new Uint32Array(1))[0] ?? 0;

/** A version 4 UUID. Browsers withhold `randomUUID` from a page served over plain HTTP. */
export const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => (randomSeed() % 16).toString(16));
