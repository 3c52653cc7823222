import type { Instrument, Note } from './synth';

const PAD: Instrument = { harmonics: [1, 0.25, 0.08], attack: 1.1, decay: 0.08, release: 1.4 };
const HARP: Instrument = {
  harmonics: [1, 0.4, 0.18, 0.08],
  attack: 0.012,
  decay: 2.2,
  release: 0.3,
};
const BELL: Instrument = {
  harmonics: [1, 0.12, 0.2, 0, 0.04],
  attack: 0.01,
  decay: 1.3,
  release: 0.4,
};
const CHIME: Instrument = { harmonics: [1, 0.3, 0.1], attack: 0.005, decay: 6, release: 0.08 };
const WOOD: Instrument = { harmonics: [1, 0, 0.3], attack: 0.002, decay: 45, release: 0.02 };

const BEAT = 60 / 72;
const BAR = 4 * BEAT;
const REST = 0;

// Sixteen bars in F major: a bass note, a chord, and a melody note for each beat.
// prettier-ignore
const BARS: [bass: number, chord: number[], melody: number[]][] = [
  [41, [57, 60, 64, 67], [REST, REST, 72, 76]],
  [45, [55, 60, 64, 69], [79, REST, 76, REST]],
  [46, [57, 62, 65, 69], [77, REST, 74, 72]],
  [48, [55, 60, 62, 67], [74, REST, REST, REST]],
  [50, [57, 60, 65, 69], [REST, 69, 72, 77]],
  [45, [55, 60, 64, 67], [76, REST, 72, REST]],
  [43, [58, 62, 65, 69], [74, REST, 70, 69]],
  [48, [55, 60, 64, 67], [67, REST, REST, REST]],
  [46, [57, 62, 65, 69], [REST, 74, 77, 81]],
  [45, [57, 60, 65, 67], [79, REST, 77, REST]],
  [43, [58, 62, 65, 69], [REST, 70, 74, 77]],
  [50, [57, 60, 65, 69], [76, REST, 74, REST]],
  [46, [58, 62, 65, 69], [77, REST, 74, 70]],
  [43, [58, 62, 65, 67], [69, REST, 70, 74]],
  [48, [58, 60, 64, 67], [72, REST, 67, REST]],
  [41, [57, 60, 65, 69], [65, REST, REST, REST]],
];

function barNotes([bass, chord, melody]: (typeof BARS)[number], bar: number): Note[] {
  const at = bar * BAR;
  // The last bar dies away, so that the loop joins in silence, where a player's gap cannot be heard.
  const isLast = bar === BARS.length - 1;
  const held = isLast ? BAR : BAR + 1;
  const arpeggio = isLast ? chord : [...chord, ...chord.slice(0, 3).reverse()];
  const tune = melody.flatMap((pitch, beat) =>
    pitch === REST
      ? []
      : [{ instrument: BELL, pitch, at: at + beat * BEAT, seconds: 2.6, gain: 0.4 }],
  );
  return [
    { instrument: PAD, pitch: bass, at, seconds: held, gain: 0.3 },
    ...chord.map((pitch) => ({ instrument: PAD, pitch, at, seconds: held, gain: 0.08 })),
    ...arpeggio.map((pitch, step) => ({
      instrument: HARP,
      pitch,
      at: at + 0.06 + (step * BEAT) / 2,
      seconds: 1.8,
      gain: 0.2,
    })),
    ...tune,
    ...tune.map((note) => ({ ...note, at: note.at + 0.75 * BEAT, gain: 0.08 })),
  ];
}

const phrase = (instrument: Instrument, pitches: number[], step: number, seconds: number): Note[] =>
  pitches.map((pitch, index) => ({ instrument, pitch, at: index * step, seconds, gain: 1 }));

export const MUSIC = BARS.flatMap(barNotes);

export const EFFECTS = {
  right: phrase(CHIME, [77, 84], 0.08, 0.35),
  wrong: phrase(CHIME, [58, 53], 0.12, 0.35),
  tick: phrase(WOOD, [84], 0, 0.09),
  finish: phrase(CHIME, [65, 69, 72, 77], 0.11, 0.6),
  badge: phrase(BELL, [72, 77, 81, 84, 89], 0.09, 0.9),
};
