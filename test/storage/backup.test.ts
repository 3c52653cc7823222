import { readBackup, readBackupFile } from '@/storage/backup';
import backupFixture from '../fixtures/backup-v1.json';

const { format, version, ...expectedBackup } = backupFixture;
const compactText = JSON.stringify(backupFixture);
const indentedText = JSON.stringify(backupFixture, null, '\t');

test.each([
  ['a byte-order mark', `\ufeff${compactText}`],
  ['indentation', indentedText],
  ['CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ['CR line endings', indentedText.replaceAll('\n', '\r')],
  ['reordered keys', JSON.stringify({ ...expectedBackup, version, format })],
])('reads a backup saved with %s', (_description, text) => {
  expect(readBackup(text)).toEqual(expectedBackup);
});

test.each([
  ['a truncated backup', 'cut', compactText.slice(0, -100)],
  ['an empty file', 'foreign', ''],
  ['a CSV file', 'foreign', 'word,note\nfelice,'],
  ['other JSON', 'foreign', '{"version":1}'],
  ['a newer backup', 'newer', JSON.stringify({ ...backupFixture, version: 99 })],
])('refuses %s as "%s"', (_description, expectedCause, text) => {
  expect(readBackup(text)).toEqual({ cause: expectedCause });
});

test('names the path of an invalid value', () => {
  const words = [{ ...backupFixture.words[0], note: 'a'.repeat(201) }];
  expect(readBackup(JSON.stringify({ ...backupFixture, words }))).toEqual({
    cause: 'invalid',
    where: 'words.0.note',
  });
});

test('refuses a file over 20 MB without reading it', async () => {
  const file = { size: 20_000_001, text: jest.fn() };
  expect(await readBackupFile(file)).toEqual({ cause: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
});

test('refuses a file that cannot be read', async () => {
  const file = { size: 1, text: () => Promise.reject(new Error('Injected read failure')) };
  expect(await readBackupFile(file)).toEqual({ cause: 'unreadable' });
});
