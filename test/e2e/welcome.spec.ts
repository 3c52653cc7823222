import { expect, test } from './support/test';

test.beforeEach(({ player }) => player.open({ welcomed: false }));

test('a horizontal scroll shows the next slide', async ({ player, page }) => {
  await player.title().hover();
  await page.mouse.wheel(350, 0);
  await expect(player.title()).toHaveText('Make it stick');
});

test('a skipped welcome does not return', async ({ player, page }) => {
  await player.tap('Skip');
  await page.reload();
  await expect(player.button('Play')).toBeVisible();
});
