// Everything that Home does not need. On the web this is one download, after which all works offline.
import en from '@/assets/texts/en.json';
import it from '@/assets/texts/it.json';
import { DialogHost } from '@/components/core/DialogHost';
import { ToastHost } from '@/components/core/ToastHost';
import { watchPresence } from '@/lib/appState';
import { onReconnect } from '@/lib/connection';
import { addTexts } from '@/lib/language';
import { followOtherWindows } from '@/lib/otherWindows';
import { sendOutbox } from '@/store/gameNetwork';
import { loadProgress } from '@/store/progress';
import { restoreRound, sendToRound } from '@/store/round';
import { startSound } from '@/store/sound';

export { BadgesScreen } from '@/screens/badges/BadgesScreen';
export { ChallengeHubScreen } from '@/screens/challenge/ChallengeHubScreen';
export { EnterCodeScreen } from '@/screens/challenge/EnterCodeScreen';
export { MatchesScreen } from '@/screens/challenge/MatchesScreen';
export { ShareCodeScreen } from '@/screens/challenge/ShareCodeScreen';
export { DictionaryScreen } from '@/screens/dictionary/DictionaryScreen';
export { WordDetailScreen } from '@/screens/dictionary/WordDetailScreen';
export { LeaderboardsScreen } from '@/screens/leaderboard/LeaderboardsScreen';
export { AnswersScreen } from '@/screens/play/AnswersScreen';
export { CategoryPickerScreen } from '@/screens/play/CategoryPickerScreen';
export { CountdownScreen } from '@/screens/play/CountdownScreen';
export { GameScreen } from '@/screens/play/GameScreen';
export { ModeSelectScreen } from '@/screens/play/ModeSelectScreen';
export { ResultsScreen } from '@/screens/play/ResultsScreen';
export { TrainingScreen } from '@/screens/play/TrainingScreen';
export { PremiumScreen } from '@/screens/premium/PremiumScreen';
export { CreditsScreen } from '@/screens/settings/CreditsScreen';
export { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { StatsScreen } from '@/screens/stats/StatsScreen';
export { leaveRound } from '@/store/round';
export { prefetchSavedIndex } from '@/store/shelves';

export function Overlays() {
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}

export async function startUp() {
  addTexts({ en, it });
  await loadProgress();
  restoreRound();
  watchPresence((present) => {
    sendToRound({ type: present ? 'checkClock' : 'pause' });
    if (present) void sendOutbox();
  });
  onReconnect(sendOutbox);
  followOtherWindows();
  void sendOutbox();
  void startSound();
}
