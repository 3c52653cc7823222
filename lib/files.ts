import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import type { OutgoingFile, PickedFile } from './fileTypes';

/** False when the player backs out. */
export async function saveFile({ name, mimeType, text }: OutgoingFile) {
  if (Platform.OS === 'ios') {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    return (await Share.share({ url: file.uri })).action === Share.sharedAction;
  }
  // Android's Share takes only text. Its folder picker rejects when it is closed.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  folder?.createFile(name, mimeType).write(text);
  return folder !== null;
}

/** Any type may be picked, since mail and chat apps relabel JSON files. */
export const pickFile = async (): Promise<PickedFile | null> =>
  (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
