import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { saveFile } from '@/lib/files';

const outgoingFile = { name: 'backup.json', mimeType: 'application/json', text: '"felicità"' };

test('passes the share sheet a file that holds the text', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  expect(await saveFile(outgoingFile)).toBe(true);
  expect(await new File(shareSpy.mock.lastCall[0].url).text()).toBe(outgoingFile.text);
});

test('returns false when the share sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  expect(await saveFile(outgoingFile)).toBe(false);
});
