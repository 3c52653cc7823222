import { expect, test } from './support/test';

test.beforeEach(async ({ player }) => {
  await player.open();
  await player.tap('Settings');
});

for (const name of ['Music', 'Sound effects', 'Haptics']) {
  test(`the ${name} switch persists`, async ({ player, page }) => {
    await player.control('switch', name).click();
    await page.reload();
    await player.tap('Settings');
    await expect(player.control('switch', name)).not.toBeChecked();
  });
}

test('the volume persists', async ({ player }) => {
  await player.tap('Lower the volume');
  expect((await player.stored('settings')).volume).toBeLessThan(0.6);
});

test('the language applies at once and persists', async ({ player, page }) => {
  await player.control('radio', 'Italiano').click();
  await expect(player.title()).toHaveText('Impostazioni');
  await page.reload();
  await expect(player.button('Gioca')).toBeVisible();
});

test('the theme applies at once and persists', async ({ player, page }) => {
  const darkPageColor = 'rgb(15, 21, 28)';
  await player.control('radio', 'Dark').click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', darkPageColor);
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', darkPageColor);
});
