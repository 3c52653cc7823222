import { configure } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { bank } from '@/lib/bank';
import { saveWord } from '@/store/dictionary';
import { pressControl, renderApp, startRound } from './support/renderApp';
import { emitAppStateEvent } from './support/systemEvents';

const getMusicPlayer = () => createAudioPlayer.mock.results.find(({ value }) => value.loop).value;

beforeEach(() => renderApp());

test.each([
  ['Dictionary', 'No saved words yet'],
  ['Stats', 'Nothing to count yet'],
  ['Badges', 'Finish a round to earn the first of 35'],
  ['Leaderboards', 'The game network is not available'],
])('the %s tab opens', async (tabName, expectedText) => {
  await pressControl(tabName, 'tab');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the NetInfo reachability request is off', () => {
  expect(configure).toHaveBeenCalledTimes(1);
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('audio mixes with other apps', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
});

test('audio follows the silent switch on iOS only', () => {
  const expectedByPlatform = { ios: false, android: true };
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: expectedByPlatform[Platform.OS] }),
  );
});

test('the music stops in the background and restarts on return', async () => {
  const musicPlayer = getMusicPlayer();
  musicPlayer.play.mockClear();
  await emitAppStateEvent('change', 'background');
  expect(musicPlayer.pause).toHaveBeenCalledTimes(1);
  await emitAppStateEvent('change', 'active');
  expect(musicPlayer.play).toHaveBeenCalledTimes(1);
});

test('a screen that throws offers a way back to Home', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bankSpy = jest.spyOn(bank, 'find').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await pressControl('Dictionary', 'tab');
  await pressControl('Browse all words');
  bankSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressControl('Back to Home');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the dictionary loads rows beyond its first page', async () => {
  const verbs = bank.words('verbs').slice(0, 6);
  for (const { id } of verbs) await act(() => saveWord(id));
  await pressControl('Dictionary', 'tab');
  expect(screen.getByText(verbs[5].lemma)).toBeOnTheScreen();
});

test('a round starts when the system refuses the audio session', async () => {
  getMusicPlayer().play.mockImplementation(() => {
    throw new Error('Injected audio session failure');
  });
  await startRound('Easy');
  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('the music continues when a dialog takes the window focus', async () => {
  getMusicPlayer().pause.mockClear();
  await emitAppStateEvent('blur');
  expect(getMusicPlayer().pause).not.toHaveBeenCalled();
});
