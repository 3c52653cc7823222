import { readdirSync, readFileSync, statSync } from 'node:fs';
import { MPEGDecoder } from 'mpg123-decoder';
import { WaveFile } from 'wavefile';
import { sum } from '@/engine/stats';

const soundPaths = readdirSync('assets/sounds').map((name) => `assets/sounds/${name}`);

/** Returns mono samples in the range -1 to 1. */
async function decodeSound(filePath) {
  const bytes = new Uint8Array(readFileSync(filePath));
  if (filePath.endsWith('.wav')) {
    const wave = new WaveFile(bytes);
    wave.toBitDepth('32f');
    return { samples: wave.getSamples(), sampleRate: wave.fmt.sampleRate };
  }
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(bytes);
  return { samples: channelData[0], sampleRate };
}

function measurePeakDbfs(samples) {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

function measureRmsDbfs(samples) {
  const squareSum = samples.reduce((total, sample) => total + sample * sample, 0);
  return 10 * Math.log10(squareSum / samples.length);
}

test('the sounds total less than 1.5 MB', () => {
  expect(sum(soundPaths.map((filePath) => statSync(filePath).size))).toBeLessThan(1_500_000);
});

describe.each(soundPaths)('%s', (filePath) => {
  test('peaks below -1 dBFS, so it does not clip', async () => {
    expect(measurePeakDbfs((await decodeSound(filePath)).samples)).toBeLessThan(-1);
  });

  test('has an RMS level between -22 and -10 dBFS', async () => {
    const rmsDbfs = measureRmsDbfs((await decodeSound(filePath)).samples);
    expect(rmsDbfs).toBeGreaterThan(-22);
    expect(rmsDbfs).toBeLessThan(-10);
  });
});

describe('the music loop', () => {
  test('lasts at least 45 s', async () => {
    const { samples, sampleRate } = await decodeSound('assets/sounds/music.mp3');
    expect(samples.length / sampleRate).toBeGreaterThanOrEqual(45);
  });

  test('stays below -60 dBFS for 30 ms on each side of the loop point', async () => {
    const { samples, sampleRate } = await decodeSound('assets/sounds/music.mp3');
    const sampleCount = 0.03 * sampleRate;
    const loopSamples = [...samples.slice(-sampleCount), ...samples.slice(0, sampleCount)];
    expect(measurePeakDbfs(loopSamples)).toBeLessThan(-60);
  });
});
