import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);
void AccessibilityInfo.isReduceMotionEnabled().then(useReducedMotion.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) =>
  useReducedMotion.setState(reduced),
);

/** Props that make a screen reader pronounce the content as Italian. */
export const IN_ITALIAN =
  Platform.OS === 'web' ? { lang: 'it' } : { accessibilityLanguage: 'it-IT' };

/** Speaks `text` once on a phone. In a browser, give the element `role="alert"`. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
