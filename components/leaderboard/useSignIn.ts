import { useT } from '@/components/core/appearance';
import { refreshPlayer, signIn } from '@/store/gameNetwork';
import { showDialog } from '@/store/overlays';

export function useSignIn() {
  const t = useT();

  const prompt = (message: string, then?: () => void) =>
    showDialog({
      icon: 'game-controller',
      tone: 'blue',
      title: t('network.signInTitle'),
      message,
      confirm: { label: t('network.signIn'), onPress: () => signInNow(then) },
      cancelLabel: t('common.notNow'),
    });

  async function signInNow(then?: () => void) {
    if (await signIn()) then?.();
    else prompt(t('network.signInFailed'), then);
  }

  /** Goes ahead if the player is signed in, and opens the sign-in prompt if not. */
  async function whenSignedIn(then: () => void) {
    if (await refreshPlayer()) then();
    else prompt(t('network.signInHint'), then);
  }

  return { signInNow, whenSignedIn };
}
