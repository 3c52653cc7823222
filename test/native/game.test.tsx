import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  answerQuestion,
  pressControl,
  renderApp,
  startRound,
} from './support/renderApp';
import { emitAppStateEvent } from './support/systemEvents';

async function renderEasyRound(settings = {}) {
  await renderApp(settings);
  jest.clearAllMocks();
  await startRound('Easy');
}

test('an Easy round plays through to Results', async () => {
  await renderEasyRound();
  for (const isCorrect of [true, false, false, false]) {
    await answerQuestion(isCorrect);
    await pressControl(/Continue|See results/);
  }
  expect(screen.getByLabelText('Accuracy: 25%')).toBeOnTheScreen();
});

test.each(['inactive', 'background'])('app state "%s" hides the question', async (state) => {
  await renderEasyRound();
  await emitAppStateEvent('change', state);
  await emitAppStateEvent('change', 'active');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Options')).toBeNull();
});

test('the screen stays awake until the round is paused', async () => {
  await renderEasyRound();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await pressControl('Pause');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  [true, [['error']]],
  [false, []],
])('losing a life follows hapticsOn: %s', async (hapticsOn, expectedCalls) => {
  await renderEasyRound({ hapticsOn });
  await answerQuestion(false);
  expect(notificationAsync.mock.calls).toEqual(expectedCalls);
});

test('a screen reader hears the verdict once and no timer ticks', async () => {
  await renderEasyRound();
  await advanceTime(3000);
  await answerQuestion(false);
  await advanceTime(3000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/^Not quite\. Answer: /)],
  ]);
});

test('plural forms work without a built-in Intl.PluralRules', async () => {
  await renderApp();
  await startRound('Hard');
  expect(screen.getByLabelText('1 of 1 life')).toBeOnTheScreen();
});

test('the Hard field turns off keyboard corrections', async () => {
  await renderApp();
  await startRound('Hard');
  expect(screen.getByLabelText('Your answer').props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
  });
});
