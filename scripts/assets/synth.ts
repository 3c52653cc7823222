export const SAMPLE_RATE = 32_000;

export interface Instrument {
  /** The strength of each harmonic, from the fundamental up. */
  harmonics: number[];
  attack: number;
  /** How fast the note dies away. Higher harmonics die faster. */
  decay: number;
  release: number;
}

export interface Note {
  instrument: Instrument;
  /** A MIDI note number: 60 is middle C. */
  pitch: number;
  at: number;
  seconds: number;
  gain: number;
}

const fade = (progress: number) => Math.sin((Math.PI / 2) * Math.min(1, progress)) ** 2;

function play(samples: Float32Array, { instrument, pitch, at, seconds, gain }: Note) {
  const { harmonics, attack, decay, release } = instrument;
  const radiansASecond = 2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12);
  const span = samples.subarray(
    Math.round(at * SAMPLE_RATE),
    Math.round((at + seconds) * SAMPLE_RATE),
  );
  span.forEach((before, index) => {
    const time = index / SAMPLE_RATE;
    const tone = harmonics.reduce(
      (total, strength, n) =>
        total +
        strength *
          Math.exp(-decay * (1 + n / 2) * time) *
          Math.sin(radiansASecond * (n + 1) * time),
      0,
    );
    span[index] = before + gain * tone * fade(time / attack) * fade((seconds - time) / release);
  });
}

/** Mono 16-bit samples, scaled so that the loudest is `peak` of full scale. */
export function render(notes: Note[], peak: number) {
  const length = Math.max(...notes.map(({ at, seconds }) => at + seconds));
  const samples = new Float32Array(Math.ceil(length * SAMPLE_RATE));
  for (const note of notes) play(samples, note);
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / loudest) * peak * 32_767));
}
