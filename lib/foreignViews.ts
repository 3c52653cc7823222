import type { View } from 'react-native';

// These mend a library's markup in the browser. On a phone, `aria-hidden` and the modal are enough.

export function makeInert(_view: View | null) {}

export function nameEnclosingDialog(_view: View | null, _name: string) {}

export function reportScrollOffset(_scrollNode: unknown) {}
