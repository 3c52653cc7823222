import { screen } from '@testing-library/react-native';
import { renderApp, startRound } from './support/renderApp';
import { emitAppStateEvent, pressBackButton } from './support/systemEvents';

beforeEach(async () => {
  await renderApp();
  await startRound('Easy');
});

test('the back button pauses the round', async () => {
  await pressBackButton();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('the back button resumes a paused round', async () => {
  await pressBackButton();
  await pressBackButton();
  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('the notification shade pauses the round', async () => {
  await emitAppStateEvent('blur');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
