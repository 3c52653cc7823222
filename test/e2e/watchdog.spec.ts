// Shows that the privacy checks attached to every browser test can fail.
import { PROMO_URL } from './support/addresses';
import { expect, test } from './support/test';

test('the watchdog records a request outside its allow-list', async ({ page, watchdog }) => {
  const unlistedUrl = `${PROMO_URL}/health`;
  await page.route(unlistedUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(unlistedUrl);
  expect(watchdog.strayRequests.splice(0)).toContain(unlistedUrl);
});

test.fail('an undeclared console error fails a test', async ({ page }) => {
  await page.evaluate(() => console.error('Injected console error'));
});
