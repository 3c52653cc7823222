import { copyText, shareText } from '@/lib/share';
import { showToast } from '@/store/overlays';
import { useT } from './appearance';

/** Sharing and copying that tell the player what happened. */
export function useSharing() {
  const t = useT();
  return {
    async share(text: string) {
      const outcome = await shareText(text);
      if (outcome !== 'offered')
        showToast({
          message: t(outcome === 'copied' ? 'sharing.copiedInstead' : 'sharing.failed'),
        });
    },
    copy: async (text: string) => showToast({ message: t(`sharing.${await copyText(text)}`) }),
  };
}
