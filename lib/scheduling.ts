const FRAME_BUDGET_MS = 8;

/** Resolves after the next frame has been drawn, so that slow work does not delay that frame. */
export const waitForNextFrame = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Calls `processItem` for each item, yielding to the next frame after `FRAME_BUDGET_MS`. */
export async function processAcrossFrames<T>(items: readonly T[], processItem: (item: T) => void) {
  let deadline = 0;
  for (const item of items) {
    if (performance.now() > deadline) {
      await waitForNextFrame();
      deadline = performance.now() + FRAME_BUDGET_MS;
    }
    processItem(item);
  }
}
