import { localDayOf } from '@/engine/days';
import type { Instant } from '@/engine/round';

export const today = () => localDayOf(new Date());

/** `performance.now()` ignores clock changes but stops while a phone sleeps, so both are needed. */
export const now = (): Instant => ({
  monotonic: performance.now(),
  wall: Date.now(),
  day: today(),
});

/** Rejects if `work` has not settled in time. The work itself goes on. */
export function within<T>(ms: number, work: Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
