import type { Billing } from './billing';
import type { GameNetwork } from './gameNetwork';

/** What an entry point hands to the app. The screens say so when one is missing. */
export interface Services {
  billing?: Billing;
  gameNetwork?: GameNetwork;
  /** The address of the promo server. */
  promoUrl?: string;
}
