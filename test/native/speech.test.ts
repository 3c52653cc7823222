import { act, renderHook } from '@testing-library/react-native';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { usePronouncer } from '@/lib/speech';

const ENGLISH_VOICE = { identifier: 'en-gb-local', language: 'en-GB' };
const NETWORK_VOICE = { identifier: 'it-it-network', language: 'it-IT' };
const LOCAL_VOICE = { identifier: 'it-it-local', language: 'it-IT' };

async function renderPronouncer(voices) {
  getAvailableVoicesAsync.mockResolvedValue(voices);
  const { result } = renderHook(usePronouncer);
  await act(async () => {});
  return result.current;
}

test('is unavailable without an offline Italian voice', async () => {
  expect(await renderPronouncer([ENGLISH_VOICE, NETWORK_VOICE])).toBeNull();
});

test('speaks with the offline Italian voice', async () => {
  const pronounceWord = await renderPronouncer([ENGLISH_VOICE, NETWORK_VOICE, LOCAL_VOICE]);
  await pronounceWord('felice');
  expect(speak).toHaveBeenCalledWith('felice', { language: 'it-IT', voice: 'it-it-local' });
});
