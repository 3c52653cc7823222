import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. Finds words that are split or off screen, and controls too small for a thumb. */
function layoutFaults() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [role=complementary]');
  const faults = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!isShown(node.parentElement)) continue;
    for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (boxes.length > 1) faults.push(`"${word}" is split`);
      if (boxes.some(({ left, right }) => left < 0 || right > innerWidth))
        faults.push(`"${word}" is off screen`);
    }
  }
  for (const control of root.querySelectorAll(
    'button, input, textarea, [aria-checked], [role=tab]',
  )) {
    if (isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`"${control.ariaLabel}" is small`);
  }
  return faults;
}

/** Checks the current screen. With SCREENSHOTS set to a folder, it saves a picture there too. */
export async function inspect(page: Page, name: string) {
  await expect
    .configure({ soft: true, timeout: 3000 })
    .poll(() => page.evaluate(layoutFaults), { message: name })
    .toEqual([]);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect
    .soft(
      violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
      ),
      name,
    )
    .toEqual([]);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
