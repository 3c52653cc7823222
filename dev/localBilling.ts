import type { Billing } from '@/api/billing';
import { redeemPromoCode } from '@/api/promo';
import type { SwitchStore } from './switches';

const transactionId = 'test-transaction';

export function createLocalBilling(switches: SwitchStore, promoUrl: string): Billing {
  const isOffline = () => switches.getState().purchase === 'offline';
  return {
    getPrice: async () => (isOffline() ? null : '€4.99'),
    async buy() {
      const { purchase } = switches.getState();
      if (purchase !== 'succeeds') return { error: purchase };
      switches.setState({ earlierPurchase: 'owned' });
      return { premium: true, source: 'purchase', transactionId };
    },
    async restore() {
      if (isOffline()) return { error: 'offline' };
      return {
        premium: switches.getState().earlierPurchase === 'owned',
        source: 'restore',
        transactionId,
      };
    },
    redeem: async (code) => (isOffline() ? { error: 'offline' } : redeemPromoCode(promoUrl, code)),
  };
}
