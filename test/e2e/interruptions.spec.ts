import { expect, test } from './support/test';

test.describe('a round sent to the background with 12 s left', () => {
  test.beforeEach(async ({ player, page }) => {
    await page.clock.install();
    await player.open();
    await player.startRound('Easy');
    await player.answer(true);
    await player.freezeTime();
    await player.proceed();
    await page.clock.fastForward(18_000);
    await player.setVisible(false);
  });

  test('resumes with 12 s after 9:59', async ({ player, page }) => {
    await page.clock.fastForward('09:59');
    await player.setVisible(true);
    await player.tap('Resume');
    await expect(page.getByRole('timer')).toHaveText('12 s');
  });

  test('is left out of the statistics after 10:00', async ({ player, page }) => {
    await page.clock.fastForward('10:00');
    await player.setVisible(true);
    await expect(player.title()).toHaveText('This round has expired');
    await player.tap('Home');
    await player.tab('Stats');
    await expect(player.text('Nothing to count yet')).toBeVisible();
  });
});

test('a round resumes on the same question after a reload', async ({ player, page }) => {
  await player.open();
  await player.startRound('Easy');
  await player.play('+-');
  const expectedQuestion = await player.question();
  await page.reload();
  await player.tap('Resume');
  expect(await player.question()).toEqual(expectedQuestion);
  await expect(player.control('img', '2 of 3 lives')).toBeVisible();
});

test('the category selection is remembered after a reload', async ({ player, page }) => {
  await player.open();
  await player.startRound('Hard', 'Verbs');
  await player.play('-');
  await page.reload();
  await player.tap('Play', 'Easy');
  await expect(player.control('checkbox', 'Verbs')).toBeChecked();
});
