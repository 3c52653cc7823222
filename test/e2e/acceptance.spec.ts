import { DEV_PROMO_SECRET } from '@/dev/promo';
import { encodeChallenge } from '@/engine/challengeCode';
import { PREMIUM } from '@/scripts/bench/madeUpPlay';
import { mintCode } from '@/server/codes';
import { DEV_URL, RELEASE_URL } from './support/addresses';
import { cameraShowing } from './support/fakeCamera';
import { pausedOn } from './support/pausedOn';
import { expect, test } from './support/test';

test('acceptance 1: Easy shows 2 options, a 30 s timer and 3 hearts', async ({ player, page }) => {
  await page.clock.install();
  await player.open({ welcomed: false });
  await player.tap('Skip');
  await player.freezeTime();
  await player.startRound('Easy');
  for (const number of [1, 2, 3]) {
    await expect(player.text(`Question ${number}`)).toBeVisible();
    await expect(player.options()).toHaveCount(2);
    await expect(page.getByRole('timer')).toHaveText('30 s');
    await expect(player.control('img', '3 of 3 lives')).toBeVisible();
    await page.clock.runFor(300);
    expect((await player.answer(true)).word.categoryId).toBe('adjectives');
    await page.clock.runFor(300);
    await player.proceed();
  }
  await expect(player.text('57 points')).toBeVisible();
});

test('acceptance 2: a wrong typed answer ends Hard and shows Results', async ({ player }) => {
  await player.open();
  await player.startRound('Hard');
  await expect(player.control('img', '1 of 1 life')).toBeVisible();
  await player.answer(false);
  await player.tap('See results');
  await expect(player.figure('Wrong', 1)).toBeVisible();
  await expect(player.button('Play again')).toBeInViewport();
  await expect(player.button('Home')).toBeInViewport();
});

test('acceptance 3: " Felice " is accepted for "felice"', async ({ player }) => {
  await player.open({ records: [pausedOn('hard', 'triste.adj', 'antonym')] });
  await player.tap('Resume');
  await expect(player.title()).toHaveText('triste');
  await player.type(' Felice ');
  await expect(player.text(/^Correct! \+\d+$/)).toBeVisible();
  await expect(player.text('Answer: felice')).toBeVisible();
});

test('acceptance 4: a timeout in Medium costs a heart and reveals the answer', async ({
  player,
  page,
}) => {
  await page.clock.install();
  await player.open();
  await player.startRound('Medium');
  const { right, options } = await player.question();
  expect(options).toHaveLength(4);
  await page.clock.fastForward(20_000);
  await expect(player.control('img', '1 of 2 lives')).toBeVisible();
  await expect(player.text("Time's up")).toBeVisible();
  await expect(player.button(`${right}, the right answer`)).toBeVisible();
});

test('acceptance 5: the challenge ends at 60 s and scores its correct answers', async ({
  player,
  page,
}) => {
  await page.clock.install();
  await player.open();
  await player.freezeTime();
  await player.tap('60-Second Challenge');
  await player.sitOutCountdown();
  for (const mark of '+--+-+--') {
    await page.clock.fastForward(1000);
    await player.answer(mark === '+');
  }
  await page.clock.fastForward(51_900);
  await expect(page.getByRole('timer')).toHaveText('1 s');
  await page.clock.fastForward(100);
  await expect(player.figure('Score', 3)).toBeVisible();
  await expect(player.figure('Wrong', 5)).toBeVisible();

  await page.clock.resume();
  await page.reload();
  await expect(player.text('Best: 3')).toBeVisible();
});

test('acceptance 6: tapping Science without Premium opens Premium', async ({ player }) => {
  await player.open();
  await player.tap('Play', 'Easy', 'Science');
  await expect(player.title()).toHaveText('Premium');
  await expect(player.text('One payment, no subscription, no ads')).toBeVisible();
});

for (const [build, url] of Object.entries({ dev: DEV_URL, release: RELEASE_URL })) {
  test(`acceptance 7: a promo code unlocks all 14 categories for good (${build})`, async ({
    player,
    page,
  }) => {
    await player.open({ url });
    await player.tap('Get Premium');
    await player
      .control('textbox', 'Promo code')
      .fill(` ${mintCode(DEV_PROMO_SECRET).toLowerCase()} `);
    await player.tap('Redeem code', 'Continue');
    await page.reload();
    await expect(player.button('Premium active')).toBeVisible();
    await player.tap('Play', 'Easy');
    await expect(page.getByRole('checkbox', { name: /^(?!Mixed)/ })).toHaveCount(14);
  });
}

for (const way of ['typed', 'scanned']) {
  test(`acceptance 8: a ${way} code gives the same questions and 12 to beat`, async ({
    player,
    page,
    otherDevice,
  }, info) => {
    await page.clock.install();
    await player.open({ url: RELEASE_URL });
    await player.tap('Multiplayer', 'Create code');
    const asked = await player.race('++++++-++++++');
    const code = await player.shownCode();
    const qr = await player.control('img', 'QR code of this challenge').screenshot();

    const friend = await otherDevice({
      args: cameraShowing(qr, info.outputPath('qr.y4m')),
      permissions: ['camera'],
    });
    await friend.page.clock.install();
    await friend.open({ url: RELEASE_URL });
    if (way === 'typed') await friend.enterCode(code.toLowerCase());
    else await friend.tap('Multiplayer', 'Enter code', 'Scan QR code');

    expect(await friend.race('+-+-+-+-+-+-+')).toEqual(asked);
    await expect(friend.figure('Score to beat', 12)).toBeVisible();
    await expect(friend.title()).toHaveText('You lost this one');
    expect((await friend.stored('stats')).total.rounds).toEqual({ challenge: 1 });
  });
}

test('acceptance 9: a code with one altered character is invalid', async ({ player, page }) => {
  const code = encodeChallenge({ seed: 2000, bankVersion: 1, creatorScore: 12 });
  const altered = code.slice(0, 2) + (code[2] === 'X' ? 'Y' : 'X') + code.slice(3);
  await player.open();
  await player.enterCode(altered);
  await expect(page.getByRole('alert')).toHaveText('Invalid code');
  await expect(page.getByRole('textbox')).toHaveValue(altered);
});

test('acceptance 10: four words saved from Results are listed, and Review starts', async ({
  player,
  page,
}) => {
  await page.clock.install();
  await player.open();
  await player.tap('60-Second Challenge');
  const missed = (await player.race('----')).map(({ prompt }) => prompt);
  for (const word of missed) await player.tap(`Save ${word} to dictionary`);

  await page.reload();
  await player.tab('Dictionary');
  for (const word of missed) await expect(player.button(word)).toBeAttached();
  await player.tap('Review');
  await expect(player.text('Question 1 of 10')).toBeVisible();
  const reviewed = await player.play('+-+-+-+-+-');
  expect(new Set(reviewed.map(({ prompt }) => prompt))).toEqual(new Set(missed));
  expect(reviewed.map(({ options }) => options.length)).toEqual(Array(10).fill(2));
  await expect(player.figure('Correct', 5)).toBeVisible();
});

for (const [tier, records] of Object.entries({ free: [], Premium: [PREMIUM] })) {
  test(`acceptance 11: Verbs at 30% is among the weakest (${tier})`, async ({ player, page }) => {
    await player.open({ records });
    await player.startRound('Easy', 'Verbs');
    for (const marks of ['+---', '+---']) {
      await player.play(marks);
      await player.tap('Play again');
    }
    await player.play('+-');
    await player.tap('Pause', 'End round', 'Home', 'Smart Training');
    await expect(page.getByRole('group', { name: /: (\d+%|Not played)/ })).toHaveCount(3);
    await expect(player.figure('Verbs', '30% · 3 of 10')).toBeVisible();
    await player.tap('Start training');
    await expect(player.text('Question 1 of 15')).toBeVisible();
    await expect(player.options()).toHaveCount(4);
  });
}

test('acceptance 12: offline, play, dictionary and stats work and a submit is queued', async ({
  player,
  page,
  context,
}) => {
  await player.open({ raw: { 'dev.switches': '{"session":"signed in"}' } });
  await expect(player.button('Play')).toBeVisible();
  await context.setOffline(true);

  await player.startRound('Easy');
  const [, missed] = await player.play('+---');
  await player.tap(`Save ${missed.prompt} to dictionary`, 'Submit to leaderboard');
  await expect(page.getByRole('alert')).toContainText('Score queued');
  await player.tap('Home');
  await player.tab('Dictionary');
  await expect(player.button(missed.prompt)).toBeVisible();
  await player.tab('Stats');
  await expect(player.figure('Adjectives', '25% · 1 of 4')).toBeVisible();
  expect(Object.keys((await player.stored('outbox')).scores)).toEqual(['easy']);

  await context.setOffline(false);
  await player.tab('Leaderboards');
  await expect(player.control('group', 'Rank 7, Test player A')).toBeVisible();
});
