import { encodeChallenge } from '@/engine/challengeCode';
import { RELEASE_URL } from './support/addresses';
import { expect, test } from './support/test';

const CODE = encodeChallenge({ seed: 2000, bankVersion: 1, creatorScore: 2 });

test.beforeEach(({ page }) => page.clock.install());

test('a link on first launch starts the challenge without the welcome', async ({ player }) => {
  await player.open({ url: `${RELEASE_URL}/challenge/${CODE}`, welcomed: false });
  await player.tap('Play challenge');
  await expect(player.text('To beat: 2')).toBeVisible();
});

test('a code from a newer bank asks for an update', async ({ player, page }) => {
  await player.open();
  await player.enterCode(encodeChallenge({ seed: 1, bankVersion: 63, creatorScore: 2 }));
  await expect(page.getByRole('alert')).toHaveText('Update the app to play this challenge');
});

test('the share message can be pasted whole', async ({ player, page }) => {
  await player.open();
  await player.tap('Multiplayer', 'Create code');
  await player.race('+++');
  const code = await player.shownCode();
  await player.tap('Share', 'Dismiss', 'Home', 'Multiplayer', 'Enter code', 'Paste');
  await expect(page.getByRole('textbox')).toHaveValue(code);
});

test('a replay keeps the first score', async ({ player }) => {
  await player.open();
  await player.enterCode(CODE);
  await player.race('++');
  await player.tap('Home');
  await player.enterCode(CODE);
  await player.race('++++');
  await expect(player.title()).toHaveText("It's a tie");
  await player.tap('Home');
  await expect(player.text('Best: 2')).toBeVisible();
});

test('Rematch plays a new round and shows its code', async ({ player }) => {
  await player.open();
  await player.enterCode(CODE);
  const firstQuestions = await player.race('+++');
  await player.tap('Rematch');
  expect(await player.race('+++')).not.toEqual(firstQuestions);
  expect(await player.shownCode()).toMatch(/^\w{6}$/);
});

test('the daily challenge is the same on two devices', async ({ player, otherDevice }) => {
  const secondPlayer = await otherDevice({ timezoneId: 'Europe/Rome' });
  async function playDailyChallenge(device) {
    await device.page.clock.install({ time: '2027-05-01T12:00Z' });
    await device.open({ url: RELEASE_URL });
    await device.tap('Daily challenge');
    return device.race('+-+');
  }
  expect(await playDailyChallenge(secondPlayer)).toEqual(await playDailyChallenge(player));
});

test('the daily result is shared as squares and a code', async ({ player }) => {
  await player.open({ url: RELEASE_URL });
  await player.tap('Daily challenge');
  await player.race('+-+');
  await player.tap('Home', 'Daily challenge. Played today: 2', 'Share');
  const code = await player.shownCode();
  expect((await player.clipboard()).split('\n').slice(1)).toEqual([
    '🟩⬛🟩',
    `I scored 2 in 60 seconds on Ossia. Can you beat me? Code: ${code}`,
    `ossia://challenge/${code}`,
  ]);
});
