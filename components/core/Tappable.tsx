import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TAP_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a label, a thumb's size and a pressed look. */
export function Tappable({ label, role = 'button', onPress, style, ...props }: TappableProps) {
  // In a browser, Space presses only buttons unless we step in.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...spaceKey}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.7 },
});
