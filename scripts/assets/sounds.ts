import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { EFFECTS, MUSIC } from './score';
import { render, SAMPLE_RATE } from './synth';

const PEAK = 0.7;
const MUSIC_KBPS = 64;

async function writeSounds() {
  for (const [name, notes] of Object.entries(EFFECTS)) {
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, '16', render(notes, PEAK));
    writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
  }
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const encoder = new Mp3Encoder(1, SAMPLE_RATE, MUSIC_KBPS);
  const parts = [encoder.encodeBuffer(render(MUSIC, PEAK)), encoder.flush()];
  writeFileSync('assets/sounds/music.mp3', Buffer.concat(parts.map((part) => Buffer.from(part))));
}

void writeSounds();
