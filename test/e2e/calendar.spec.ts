// The default time zone of these tests is Europe/Rome.
import { expect, test } from './support/test';

async function answerOnceAt(player, isoTime: string) {
  await player.page.clock.setSystemTime(isoTime);
  await player.startRound('Hard');
  await player.play('-');
  await player.tap('Home');
}

async function getChartEntries(player) {
  await player.tab('Stats');
  const label = await player.control('img', 'Answers per day').getAttribute('aria-label');
  return label.replace('Answers per day. ', '').split('; ');
}

test('the chart shows each day once across a daylight saving change', async ({ player, page }) => {
  await page.clock.install();
  await player.open();
  await answerOnceAt(player, '2027-03-28T22:30Z');
  const emptyEntries = Array.from({ length: 13 }, (_, index) => `${16 + index} March: 0`);
  expect(await getChartEntries(player)).toEqual([...emptyEntries, '29 March: 1']);
});

test('answers around midnight keep their days in another time zone', async ({
  player,
  page,
  context,
  otherDevice,
}) => {
  await page.clock.install();
  await player.open();
  await answerOnceAt(player, '2027-02-10T23:59+01:00');
  await answerOnceAt(player, '2027-02-11T00:01+01:00');

  const newYorkPlayer = await otherDevice({
    timezoneId: 'America/New_York',
    storageState: await context.storageState(),
  });
  await newYorkPlayer.page.clock.install({ time: '2027-02-10T20:00-05:00' });
  await newYorkPlayer.open();
  const chartEntries = await getChartEntries(newYorkPlayer);
  expect(chartEntries.slice(-2)).toEqual(['10 February: 1', '11 February: 1']);
  await expect(newYorkPlayer.figure('Day streak', 2)).toBeVisible();
});
