import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useT } from '@/components/core/appearance';
import { Notice } from '@/components/core/Notice';
import { showDialog } from '@/store/overlays';
import type { PurchaseOutcome } from '@/store/purchases';
import { cue } from '@/store/sound';

/** Runs one way of unlocking. Success is confirmed and leads back; anything else becomes a notice. */
export function useUnlocking() {
  const t = useT();
  const navigation = useNavigation();
  const [failure, setFailure] = useState<Exclude<PurchaseOutcome, 'unlocked'> | null>(null);

  async function attempt(unlock: () => Promise<PurchaseOutcome | null>) {
    setFailure(null);
    const outcome = await unlock();
    if (outcome !== 'unlocked') return setFailure(outcome);
    cue('badge', 'triumph');
    showDialog({
      icon: 'diamond',
      tone: 'green',
      title: t('premium.unlocked'),
      message: t('premium.unlockedHint'),
      // The player may have left while the store was working.
      confirm: {
        label: t('common.continue'),
        onPress: () => navigation.isFocused() && navigation.goBack(),
      },
    });
  }

  return {
    attempt,
    clear: () => setFailure(null),
    setback: failure && (
      <Notice
        urgent
        tone={failure === 'cancelled' ? 'blue' : 'amber'}
        title={t(`setback.${failure}`)}
        message={t(`setback.${failure}Hint`)}
      />
    ),
  };
}
