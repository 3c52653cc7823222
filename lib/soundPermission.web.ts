/** Browsers refuse to play before the first tap. */
export const whenSoundIsAllowed = () =>
  new Promise<void>((resolve) =>
    document.addEventListener('click', () => setTimeout(resolve), { once: true, capture: true }),
  );
