import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { useEffect, useState } from 'react';

/** A network voice would send the word away, and Android reads Italian in any voice it has. */
const isOfflineItalian = (voice: Voice & { localService?: boolean }) =>
  /^it([-_]|$)/i.test(voice.language) &&
  voice.localService !== false &&
  !voice.identifier.endsWith('-network');

/** A way to say a word aloud, or null on a device with no offline Italian voice. */
export function usePronouncer() {
  const [voice, setVoice] = useState<Voice>();
  useEffect(() => {
    getAvailableVoicesAsync().then(
      (voices) => setVoice(voices.find(isOfflineItalian)),
      () => {},
    );
  }, []);
  if (!voice) return null;
  return async (text: string) => {
    // Calls queue up otherwise.
    await stop();
    speak(text, { language: voice.language, voice: voice.identifier });
  };
}
