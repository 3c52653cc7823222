import { create } from 'zustand';
import type { BillingError, BillingResult } from '@/api/billing';
import { redeemPromoCode } from '@/api/promo';
import type { EntitlementSource } from '@/engine/access';
import { isOffline } from '@/lib/connection';
import { entitlementRecord, type Entitlement } from '@/storage/entitlement';
import { disk } from './disk';
import { useEntitlement } from './profile';
import { useServices } from './services';

/** Far longer than any code, and short enough for the server's limit on a request. */
const LONGEST_CODE = 100;

export type PurchaseOutcome =
  BillingError | 'unlocked' | 'nothingToRestore' | 'invalidCode' | 'unsaved';

/** The way of unlocking that is under way. */
export const usePurchase = create<{ pending: EntitlementSource | null }>(() => ({ pending: null }));

async function unlock(
  way: EntitlementSource,
  ask: () => Promise<BillingResult> | undefined,
): Promise<PurchaseOutcome> {
  if (await isOffline()) return 'offline';
  const result = (await ask()) ?? { error: 'refused' };
  const refusal = way === 'promo' ? 'invalidCode' : 'refused';
  if ('error' in result) return result.error === 'refused' ? refusal : result.error;
  if (!result.premium) return way === 'restore' ? 'nothingToRestore' : refusal;

  const entitlement: Entitlement = { ...result, premium: true, updatedAt: Date.now() };
  try {
    await disk.write(entitlementRecord, entitlement);
  } catch {
    return 'unsaved';
  }
  useEntitlement.setState(entitlement, true);
  return 'unlocked';
}

/** Null for a second tap while the first is still under way. */
async function once(...[way, ask]: Parameters<typeof unlock>) {
  if (usePurchase.getState().pending) return null;
  usePurchase.setState({ pending: way });
  const outcome = await unlock(way, ask).catch((): PurchaseOutcome => 'offline');
  usePurchase.setState({ pending: null });
  return outcome;
}

export const buyPremium = () => once('purchase', () => useServices.getState().billing?.buy());

export const restorePremium = () =>
  once('restore', () => useServices.getState().billing?.restore());

export async function redeemCode(typed: string) {
  const code = typed.trim();
  if (code.length > LONGEST_CODE) return 'invalidCode';
  const { billing, promoUrl } = useServices.getState();
  return once(
    'promo',
    () => billing?.redeem(code) ?? (promoUrl ? redeemPromoCode(promoUrl, code) : undefined),
  );
}
