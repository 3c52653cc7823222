import { createNavigationContainerRef } from '@react-navigation/native';
import { watchLinks } from '@/lib/links';
import type { Routes } from '@/lib/navigation';

export const navigationRef = createNavigationContainerRef<Routes>();

let waitingLink: string | null = null;

/** A link that arrives during a round waits until that round and its Results have been left. */
export function openWaitingLink() {
  const screen = navigationRef.getCurrentRoute()?.name;
  if (waitingLink === null || screen === 'Game' || screen === 'Results') return;
  open(waitingLink);
}

function open(link: string) {
  waitingLink = null;
  navigationRef.navigate('EnterCode', { link });
}

export const followChallengeLinks = (onHeldBack: () => void) =>
  watchLinks((link) => {
    if (!/\/challenge\//i.test(link)) return;
    if (navigationRef.getCurrentRoute()?.name !== 'Game') return open(link);
    waitingLink = link;
    onHeldBack();
  });
