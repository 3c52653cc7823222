export function makeInert(element: HTMLElement | null) {
  element?.setAttribute('inert', '');
}

export function nameEnclosingDialog(element: HTMLElement | null, name: string) {
  element?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}

/** A scroll event that fired while `scrollNode` was hidden reported an offset of 0. */
export function reportScrollOffset(scrollNode: HTMLElement | undefined) {
  scrollNode?.dispatchEvent(new Event('scroll'));
}
