import * as v from 'valibot';
import { CATEGORY_IDS } from '@/engine/word';
import type { StoredRecord } from './record';

export const LANGUAGE_CHOICES = ['system', 'en', 'it'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const schema = v.object({
  musicOn: v.boolean(),
  sfxOn: v.boolean(),
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  hapticsOn: v.boolean(),
  language: v.picklist(LANGUAGE_CHOICES),
  theme: v.picklist(THEME_CHOICES),
  welcomed: v.boolean(),
  lastCategories: v.union([v.literal('mixed'), v.array(v.picklist(CATEGORY_IDS))]),
});

export type Settings = v.InferOutput<typeof schema>;
export type CategoryChoice = Settings['lastCategories'];

export const settingsRecord: StoredRecord<Settings> = {
  name: 'settings',
  schema,
  empty: {
    musicOn: true,
    sfxOn: true,
    volume: 0.6,
    hapticsOn: true,
    language: 'system',
    theme: 'system',
    welcomed: false,
    lastCategories: [],
  },
};
