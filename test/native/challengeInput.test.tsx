import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { challengeLink, encodeChallenge } from '@/engine/challengeCode';
import { answerQuestion, pressControl, renderApp, startRound } from './support/renderApp';
import { openLink } from './support/systemEvents';

const createLink = (creatorScore) =>
  challengeLink(encodeChallenge({ seed: 2000, bankVersion: 1, creatorScore }));

test('a link on first launch opens the challenge instead of the welcome', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(createLink(12));
  await renderApp({ welcomed: false });
  expect(screen.getByText('Score to beat: 12')).toBeOnTheScreen();
});

test('a link during a round opens after Results', async () => {
  await renderApp();
  await startRound('Easy');
  await openLink(createLink(12));
  await answerQuestion(true);
  for (const name of ['Pause', 'End round', 'Home']) await pressControl(name);
  expect(screen.getByText('Score to beat: 12')).toBeOnTheScreen();
});

describe('the scanner', () => {
  beforeEach(async () => {
    Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
    await renderApp();
    await pressControl('Multiplayer');
    await pressControl('Enter code');
  });

  async function scanCodes(...values) {
    await pressControl('Scan QR code');
    const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
    await act(async () => values.forEach((data) => onBarcodeScanned({ data })));
  }

  test('asks for the camera only on Scan', async () => {
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await pressControl('Scan QR code');
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('explains a denied permission', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await pressControl('Scan QR code');
    expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();
  });

  test('refuses a foreign QR code without opening it', async () => {
    await scanCodes('https://example.com/');
    expect(screen.getByText('This QR code is not an Ossia challenge.')).toBeOnTheScreen();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('acts only on the first challenge that it reads', async () => {
    await scanCodes(createLink(12), createLink(30));
    expect(screen.getByText('Score to beat: 12')).toBeOnTheScreen();
  });
});
