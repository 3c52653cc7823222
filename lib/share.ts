import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const copyText = async (text: string) =>
  (await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed';

/** Empty when the clipboard is, or when the player refuses it. */
export const pasteText = () => getStringAsync().catch(() => '');

/** Copies the text where there is no share sheet. */
export async function shareText(message: string) {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    // A browser reports a closed share sheet as an error.
    return error instanceof Error && error.name === 'AbortError' ? 'offered' : copyText(message);
  }
}
