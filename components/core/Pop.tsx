import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '@/lib/accessibility';
import { HAS_NATIVE_ANIMATION } from '@/lib/display';

/** Springs to full size when it appears. Give it a new `key` to play it again. */
export function Pop({ from = 0.6, children }: { from?: number; children: ReactNode }) {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : from));
  useEffect(() => {
    const spring = Animated.spring(scale, {
      toValue: 1,
      friction: 5,
      tension: 120,
      useNativeDriver: HAS_NATIVE_ANIMATION,
    });
    spring.start();
    return () => spring.stop();
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
