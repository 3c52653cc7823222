import { DEV_PROMO_SECRET } from '@/dev/promo';
import { mintCode } from '@/server/codes';
import { PROMO_URL, RELEASE_URL } from './support/addresses';
import { expect, test } from './support/test';

const REDEEM_URL = `${PROMO_URL}/promo/redeem`;

async function submitPromoCode(player, code: string) {
  await player.open({ url: RELEASE_URL });
  await player.tap('Get Premium');
  await player.control('textbox', 'Promo code').fill(code);
  await player.tap('Redeem code');
}

test('a purchase returns to the picker with the tapped category selected', async ({ player }) => {
  await player.open();
  await player.tap('Play', 'Easy', 'Science', 'Buy for €4.99', 'Continue', /^Start/);
  expect((await player.question()).word.categoryId).toBe('science');
});

for (const [outcome, expectedMessage] of [
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined'],
  ['offline', 'No connection'],
]) {
  test(`purchase outcome "${outcome}" is explained and unlocks nothing`, async ({ player }) => {
    await player.open();
    await player.setSwitch('Store', outcome);
    await player.tap('Get Premium', /^Buy/);
    await expect(player.text(expectedMessage)).toBeVisible();
    await player.tap('Back');
    await expect(player.button('Get Premium')).toBeVisible();
  });
}

test('Restore reapplies an earlier purchase', async ({ player }) => {
  await player.open();
  await player.setSwitch('Earlier purchase', 'owned');
  await player.tap('Get Premium', 'Restore purchase', 'Continue');
  await expect(player.button('Premium active')).toBeVisible();
});

test('the release build says that the store is not available', async ({ player }) => {
  await player.open({ url: RELEASE_URL });
  await player.tap('Get Premium');
  await expect(player.text(/^The store is not available/)).toBeVisible();
});

test('a code signed with another secret shows "Invalid code"', async ({ player }) => {
  await submitPromoCode(player, mintCode('another secret'));
  await expect(player.text('Invalid code')).toBeVisible();
});

for (const [serverState, handleRoute] of [
  ['stopped', (route) => route.abort('connectionrefused')],
  ['unresponsive', () => {}],
]) {
  test(`a ${serverState} server shows "No connection" and keeps the code`, async ({
    player,
    page,
    watchdog,
  }) => {
    const code = mintCode(DEV_PROMO_SECRET);
    watchdog.expectError(/ERR_CONNECTION_REFUSED/);
    await page.route(REDEEM_URL, handleRoute);
    await submitPromoCode(player, code);
    await expect(player.text('No connection')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue(code);
  });
}
