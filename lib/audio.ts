import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Music sits behind the effects at any volume. */
const MUSIC_LEVEL = 0.5;

/** A browser downloads each sound at once, so that it still plays offline. */
const createSoundPlayer = (sound: number) =>
  createAudioPlayer(sound, { downloadFirst: Platform.OS === 'web' });

/** Makes the players, which live as long as the app does. */
export async function openAudio() {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    // False respects the iPhone's silent switch, but would also mute an Android phone on vibrate.
    playsInSilentMode: Platform.OS !== 'ios',
  });
  const music = createSoundPlayer(require('@/assets/sounds/music.mp3'));
  music.loop = true;
  const effects = {
    right: createSoundPlayer(require('@/assets/sounds/right.wav')),
    wrong: createSoundPlayer(require('@/assets/sounds/wrong.wav')),
    tick: createSoundPlayer(require('@/assets/sounds/tick.wav')),
    finish: createSoundPlayer(require('@/assets/sounds/finish.wav')),
    badge: createSoundPlayer(require('@/assets/sounds/badge.wav')),
  };

  return {
    setMusic(playing: boolean, volume: number) {
      music.volume = volume * MUSIC_LEVEL;
      try {
        if (playing) music.play();
        else music.pause();
      } catch {
        // On iOS, play() throws when the audio session cannot be activated, as during a call.
      }
    },
    async playEffect(name: keyof typeof effects, volume: number) {
      const player = effects[name];
      player.volume = volume;
      await player.seekTo(0);
      player.play();
    },
  };
}

export type Audio = Awaited<ReturnType<typeof openAudio>>;
export type Effect = Parameters<Audio['playEffect']>[0];
