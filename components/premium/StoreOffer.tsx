import { useEffect, useState } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Notice } from '@/components/core/Notice';
import { buyPremium, restorePremium, usePurchase } from '@/store/purchases';
import { useServices } from '@/store/services';
import { useUnlocking } from './useUnlocking';

export function StoreOffer() {
  const t = useT();
  const billing = useServices((services) => services.billing);
  const pending = usePurchase((purchase) => purchase.pending);
  const { setback, attempt } = useUnlocking();
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => {
    billing?.getPrice().then(setPrice, () => {});
  }, [billing]);

  if (!billing) return <Notice icon="storefront" message={t('premium.noStore')} />;
  return (
    <>
      <Button
        icon="diamond"
        label={price ? t('premium.buyFor', { price }) : t('premium.buy')}
        busy={pending === 'purchase'}
        onPress={() => attempt(buyPremium)}
      />
      <Button
        look="outline"
        label={t('premium.restore')}
        busy={pending === 'restore'}
        onPress={() => attempt(restorePremium)}
      />
      {setback}
    </>
  );
}
