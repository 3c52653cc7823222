import './systemEvents';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '@/app/App';
import { settingsRecord } from '@/storage/settings';
import { setSavedWords } from '@/store/dictionary';
import { changeSettings } from '@/store/profile';
import { leaveRound, usePlay } from '@/store/round';
import { chooseAnswer } from '../../support/roundDriver';

const FRAME_DURATION_MS = 20;

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the app on Home and waits until the other screens have loaded. */
export async function renderApp(settings = {}) {
  leaveRound();
  setSavedWords([]);
  await changeSettings({ ...settingsRecord.empty, welcomed: true, ...settings });
  render(<App services={{}} />);
  await advanceTime(100);
  await advanceTime(100);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(FRAME_DURATION_MS);
}

export async function startRound(modeName: string) {
  await pressControl('Play');
  await pressControl(modeName);
  await pressControl('Adjectives', 'checkbox');
  await pressControl(/^Start/);
}

export async function answerQuestion(isCorrect: boolean) {
  const name = chooseAnswer(usePlay.getState().round.question, isCorrect);
  fireEvent.press(within(screen.getByLabelText('Options')).getByRole('button', { name }));
  await advanceTime(FRAME_DURATION_MS);
}
