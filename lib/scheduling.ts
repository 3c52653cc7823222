/** Resolves after the next frame has been drawn, so that slow work does not delay that frame. */
export const waitForNextFrame = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
