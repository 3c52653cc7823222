import { lastAnswer, type Round } from '@/engine/round';
import { watchForeground } from '@/lib/appState';
import { openAudio, type Audio, type Effect } from '@/lib/audio';
import { vibrate, type Haptic } from '@/lib/haptics';
import { whenSoundIsAllowed } from '@/lib/soundPermission';
import { useSettings } from './profile';
import { usePlay } from './round';

const STREAK_STEP = 5;

let audio: Audio | undefined;
let isAppForeground = true;

export function cue(effect: Effect, haptic?: Haptic) {
  if (!isAppForeground) return;
  const { sfxOn, hapticsOn, volume } = useSettings.getState();
  if (sfxOn) audio?.playEffect(effect, volume).catch(() => {});
  if (hapticsOn && haptic) vibrate(haptic);
}

function cueAnswer(round: Round) {
  if (!lastAnswer(round)?.correct) cue('wrong', 'wrong');
  else cue('right', round.streak % STREAK_STEP === 0 ? 'triumph' : 'right');
}

function syncMusic() {
  const { musicOn, volume } = useSettings.getState();
  audio?.setMusic(
    musicOn && isAppForeground && usePlay.getState().round?.state !== 'paused',
    volume,
  );
}

export async function startSound() {
  watchForeground((isForeground) => {
    isAppForeground = isForeground;
    syncMusic();
  });
  useSettings.subscribe(syncMusic);
  usePlay.subscribe(({ round }, { round: before }) => {
    if (round?.state !== before?.state) syncMusic();
    if (round && before && round.answers.length > before.answers.length) cueAnswer(round);
  });
  // The game works without sound.
  [audio] = await Promise.all([openAudio().catch(() => undefined), whenSoundIsAllowed()]);
  syncMusic();
}
