import { expect, test } from './support/test';

const SIGNED_IN = { raw: { 'dev.switches': '{"session":"signed in"}' } };

test('submitting while signed out asks to sign in first', async ({ player }) => {
  await player.open();
  await player.startRound('Hard');
  await player.play('+-');
  await player.tap('Submit to leaderboard');
  await player.confirm('Sign in');
  await expect(player.text('Your score is on the leaderboard.')).toBeVisible();
});

test('a queued score is sent at launch', async ({ player }) => {
  const outbox = { name: 'outbox', value: { scores: { easy: 1000 }, turns: [] } };
  await player.open({ ...SIGNED_IN, records: [outbox] });
  await player.tab('Leaderboards');
  await expect(player.control('group', 'Rank 1, Test player A, score 1000')).toBeVisible();
});

test('a board that failed to load can be retried', async ({ player }) => {
  await player.open(SIGNED_IN);
  await player.setSwitch('Game network connection', 'offline');
  await player.tab('Leaderboards');
  await expect(player.text('The game network did not answer.')).toBeVisible();
  await player.setSwitch('Game network connection', 'online');
  await player.tap('Try again');
  await expect(player.control('group', 'Rank 1')).toBeVisible();
});

test('two players finish a match on the same questions', async ({ player, page }) => {
  await page.clock.install();
  await player.open(SIGNED_IN);
  await player.tap('Multiplayer', 'Game network match', 'Invite a friend', 'Play your turn');
  const expectedQuestions = await player.race('+++');
  await player.tap('Matches');
  await expect(player.text('You scored 3')).toBeVisible();

  await player.setSwitch('Player', 'Test player B');
  await player.tap('Play your turn');
  expect(await player.race('+--')).toEqual(expectedQuestions);
  await player.tap('Matches');
  await expect(player.text('Lost 1–3')).toBeVisible();
});

test('a slow sign-in does not open Matches over a round', async ({ player, page }) => {
  await page.clock.install();
  await player.open({ raw: { 'dev.switches': '{"connection":"slow"}' } });
  await player.tap('Multiplayer', 'Game network match');
  await expect(page.getByRole('dialog')).toBeVisible();
  await player.freezeTime();
  await player.confirm('Sign in');
  await player.tap('Create code');
  await player.sitOutCountdown();
  await page.clock.runFor(2000);
  await expect(page.getByRole('timer')).toHaveText('58 s');
});
