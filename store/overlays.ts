import { create } from 'zustand';
import type { IconName, Tone } from '@/theme';

export interface Action {
  label: string;
  onPress?: () => void;
}

export interface Dialog {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  confirm: Action & { destructive?: boolean };
  /** Without it the dialog only informs, and closing it in any way confirms. */
  cancelLabel?: string;
}

export interface Toast {
  message: string;
  action?: Action;
}

export const useOverlays = create<{ dialog: Dialog | null; toast: Toast | null }>(() => ({
  dialog: null,
  toast: null,
}));

export const showDialog = (dialog: Dialog | null) => useOverlays.setState({ dialog });
export const showToast = (toast: Toast | null) => useOverlays.setState({ toast });
