import type { EntitlementSource } from '@/engine/access';

export type BillingError = 'cancelled' | 'offline' | 'refused';

export type BillingResult =
  { premium: boolean; source: EntitlementSource; transactionId: string } | { error: BillingError };

/** The app store's billing. docs/adapters.md gives the contract. */
export interface Billing {
  /** The price as the store writes it, or null when the store cannot be reached. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BillingResult>;
  /** `premium` is false when there is nothing to restore. */
  restore(): Promise<BillingResult>;
  redeem(code: string): Promise<BillingResult>;
}
