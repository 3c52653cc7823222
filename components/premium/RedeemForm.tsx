import { useState } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Field, VERBATIM } from '@/components/core/Field';
import { Notice } from '@/components/core/Notice';
import { redeemCode, usePurchase } from '@/store/purchases';
import { useServices } from '@/store/services';
import { useUnlocking } from './useUnlocking';

export function RedeemForm() {
  const t = useT();
  const isAvailable = useServices(({ billing, promoUrl }) => Boolean(billing ?? promoUrl));
  const pending = usePurchase((purchase) => purchase.pending);
  const { setback, attempt, clear } = useUnlocking();
  const [code, setCode] = useState('');
  const isEmpty = code.trim() === '';
  const redeem = () => !isEmpty && attempt(() => redeemCode(code));

  if (!isAvailable) return <Notice icon="ticket" message={t('premium.noCodes')} />;
  return (
    <Card>
      <Field
        {...VERBATIM}
        autoCapitalize="characters"
        icon="ticket-outline"
        label={t('premium.code')}
        value={code}
        enterKeyHint="done"
        onChangeText={(typed) => {
          setCode(typed);
          clear();
        }}
        onSubmitEditing={redeem}
      />
      {setback}
      <Button
        look="outline"
        label={t('premium.redeem')}
        disabled={isEmpty}
        busy={pending === 'promo'}
        onPress={redeem}
      />
    </Card>
  );
}
