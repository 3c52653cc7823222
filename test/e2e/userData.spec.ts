import { readFileSync } from 'node:fs';
import { localDayOf } from '@/engine/days';
import { playedRecords, PREMIUM, savedWordRecords } from '@/scripts/bench/madeUpPlay';
import { words } from './support/player';
import { expect, test } from './support/test';

const records = [
  PREMIUM,
  ...savedWordRecords(['veloce.adj'], '=Perché'),
  ...playedRecords(words, 3, localDayOf(new Date())),
];

async function downloadFile(player, buttonName: string) {
  const downloadPromise = player.page.waitForEvent('download');
  await player.tap('Settings', buttonName);
  return readFileSync(await (await downloadPromise).path(), 'utf8');
}

async function expectWordAndPremiumKept(player) {
  await expect(player.button('Premium active')).toBeVisible();
  await player.tab('Dictionary');
  await expect(player.button('veloce')).toBeVisible();
}

test('a damaged statistics record is reported and costs no other data', async ({
  player,
  page,
}) => {
  await player.open({ records, raw: { 'ossia.stats': '{"ses' } });
  await expect(page.getByRole('alert')).toContainText('Part of your saved data was damaged');
  await expectWordAndPremiumKept(player);
  expect(await page.evaluate(() => localStorage['ossia.damaged.stats.1'])).toBe('{"ses');
});

test('Reset statistics keeps the dictionary and Premium', async ({ player, page }) => {
  await player.open({ records });
  await player.tap('Settings', 'Reset statistics');
  await player.confirm('Reset');
  await expect(player.text('Statistics reset')).toBeVisible();
  await page.reload();
  await expect(player.button('0 / 35 badges')).toBeVisible();
  await expectWordAndPremiumKept(player);
});

test('a backup moves words and progress to another device', async ({ player, otherDevice }) => {
  await player.open({ records });
  const backupText = await downloadFile(player, 'Export backup');

  const newDevice = await otherDevice();
  await newDevice.open();
  await newDevice.tap('Settings');
  await newDevice.importFile(backupText);
  await expect(newDevice.page.getByRole('dialog')).toContainText('Saved words: 1 Games: 3');
  await newDevice.confirm('Replace');
  await newDevice.tap('Dismiss', 'Back');
  await newDevice.tab('Stats');
  await expect(newDevice.figure('Day streak', 3)).toBeVisible();
  await newDevice.tab('Dictionary');
  await expect(newDevice.button('veloce')).toBeVisible();
});

test('a truncated backup is refused with its cause', async ({ player, page }) => {
  await player.open({ records });
  const backupText = await downloadFile(player, 'Export backup');
  await player.importFile(backupText.slice(0, -10));
  await expect(page.getByRole('dialog')).toContainText('This backup is incomplete or damaged');
});

test('the dictionary exports as a CSV file', async ({ player }) => {
  await player.open({ records });
  expect(await downloadFile(player, 'Export dictionary')).toMatch(/^"veloce",.*,"'=Perché"\r$/m);
});
