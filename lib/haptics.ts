import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const PATTERNS = {
  right: () => impactAsync(ImpactFeedbackStyle.Light),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
  triumph: () => notificationAsync(NotificationFeedbackType.Success),
};

export type Haptic = keyof typeof PATTERNS;

/** A device with no vibrator rejects, and the game goes on. */
export const vibrate = (haptic: Haptic) => void PATTERNS[haptic]().catch(() => {});
