import { CATEGORY_IDS, FREE_CATEGORY_IDS, type CategoryId } from './word';

export const ENTITLEMENT_SOURCES = ['purchase', 'restore', 'promo'] as const;
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

/** The whole of the Premium lock. */
export const unlockedCategories = (premium: boolean): readonly CategoryId[] =>
  premium ? CATEGORY_IDS : FREE_CATEGORY_IDS;
