import { Directory, File, Paths } from 'expo-file-system';
import { saveFile } from '@/lib/files';

const outgoingFile = { name: 'backup.json', mimeType: 'application/json', text: '"felicità"' };

test('writes the file into the selected directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  expect(await saveFile(outgoingFile)).toBe(true);
  expect(await new File(Paths.document, outgoingFile.name).text()).toBe(outgoingFile.text);
});

test('returns false when the directory picker is cancelled', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('Cancelled'));
  expect(await saveFile(outgoingFile)).toBe(false);
});
