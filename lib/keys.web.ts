import { useEffectEvent, useLayoutEffect } from 'react';

function belongsElsewhere({ key, target, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent) {
  const owner = key === 'Enter' ? 'input, button:enabled, [aria-modal]' : 'input, [aria-modal]';
  return (
    repeat ||
    ctrlKey ||
    metaKey ||
    altKey ||
    (target instanceof Element && target.closest(owner) !== null)
  );
}

export function useKeys(onKey: (key: string) => void) {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (!belongsElsewhere(event)) onKey(event.key);
  });
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => handle(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
