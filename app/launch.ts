// Start-up has two stages: what Home needs, and then, once Home has painted, the rest.
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { create } from 'zustand';
import { iconFontFiles } from '@/components/core/Icon';
import { waitForNextFrame } from '@/lib/scheduling';
import { loadProfile } from '@/store/profile';
import { fontFiles } from '@/theme';

export type Rest = typeof import('./rest');

export const useLaunch = create<{ isHomeReady: boolean; rest?: Rest; restFailed?: boolean }>(
  () => ({ isHomeReady: false }),
);

void preventAutoHideAsync();

async function loadHomeResources() {
  // If a font fails, the system's stands in.
  await Promise.all([loadProfile(), loadAsync({ ...fontFiles, ...iconFontFiles }).catch(() => {})]);
  useLaunch.setState({ isHomeReady: true });
}

void loadHomeResources();

export async function loadRest() {
  if (useLaunch.getState().rest) return;
  useLaunch.setState({ restFailed: false });
  try {
    const rest = await import('./rest');
    await rest.startUp();
    useLaunch.setState({ rest });
  } catch {
    useLaunch.setState({ restFailed: true });
  }
}

export function onFirstScreen() {
  hide();
  void waitForNextFrame().then(loadRest);
}
