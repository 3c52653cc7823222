import { useNavigation } from '@react-navigation/native';
import { useT } from '@/components/core/appearance';
import { refreshPlayer, signIn } from '@/store/gameNetwork';
import { showDialog, showToast } from '@/store/overlays';

/** A response that arrives after the screen has lost focus is ignored: it could cover a round. */
export function useSignIn() {
  const t = useT();
  const navigation = useNavigation();

  const showPrompt = (message: string, onSignedIn?: () => void) =>
    showDialog({
      icon: 'game-controller',
      tone: 'blue',
      title: t('network.signInTitle'),
      message,
      confirm: { label: t('network.signIn'), onPress: () => signInNow(onSignedIn) },
      cancelLabel: t('common.notNow'),
    });

  async function signInNow(onSignedIn?: () => void) {
    showToast({ message: t('network.signingIn') });
    const player = await signIn();
    if (!navigation.isFocused()) return;
    showToast(null);
    if (player) onSignedIn?.();
    else showPrompt(t('network.signInFailed'), onSignedIn);
  }

  /** Calls `onSignedIn` if the player is signed in, and opens the sign-in prompt if not. */
  async function requireSignIn(onSignedIn: () => void) {
    const player = await refreshPlayer();
    if (!navigation.isFocused()) return;
    if (player) onSignedIn();
    else showPrompt(t('network.signInHint'), onSignedIn);
  }

  return { signInNow, requireSignIn };
}
