export function makeInert(element: HTMLElement | null) {
  element?.setAttribute('inert', '');
}

export function nameEnclosingDialog(element: HTMLElement | null, name: string) {
  element?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
