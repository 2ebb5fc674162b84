// The content of sample.fretwren and sample-backup.zip. It uses every field of a score.
import { buildBeat } from "../scoreBuilders";

export const SAMPLE_TUNING = {
  id: "double-drop-d",
  name: "Double drop D",
  builtIn: false,
  strings: ["D2", "A2", "D3", "G3", "B3", "D4"],
};

function buildTrack(order, instrument, [pickupBeats, voices], fields) {
  const measures = [
    { index: 0, timeSig: "4/4", beats: pickupBeats },
    { index: 1, timeSig: "6/8", ...voices },
  ];
  const header = { id: instrument, name: instrument, instrument, stringCount: 6, muted: false };
  return { ...header, order, measures, ...fields };
}

const GUITAR_MEASURES = [
  [
    buildBeat(16, [[3, 5]], { grace: true }),
    buildBeat(4, [[3, 7, { technique: "hammer", bendSemitones: 1, vibrato: true }]]),
  ],
  {
    beats: [
      buildBeat(4, [[3, 7, { tieFromPrev: true }]], { dotted: true, chordName: "Dsus4" }),
      buildBeat(64, [[1, 12, { harmonic: true }]], { tuplet: { actual: 3, normal: 2 } }),
    ],
    secondVoice: [buildBeat(8, [[6, 0, { palmMute: true }]]), buildBeat(8, [[6, 0, { dead: true }]])],
  },
];

export const SAMPLE_SCORE = {
  id: "sample",
  title: "Sample étude",
  tuningId: SAMPLE_TUNING.id,
  tempo: 92,
  timeSig: "4/4",
  createdAt: "2026-03-01T10:00:00.000Z",
  updatedAt: "2026-03-02T11:00:00.000Z",
  bars: [
    { pickup: true, key: { fifths: 2, mode: "major" } },
    { tempo: 120, repeatStart: true, repeatCount: 2, endings: [1, 2] },
  ],
  tracks: [
    buildTrack(0, "guitar", GUITAR_MEASURES, { capo: 2, sound: "nylon", solo: true, volume: 0.8 }),
    buildTrack(1, "bass", [[], { beats: [buildBeat(2, [[4, 0]])] }], { stringCount: 4, openPitches: [43, 38, 33, 28] }),
    buildTrack(2, "drums", [[], { beats: [buildBeat(4, [[0, 0, { drumPitch: 36 }]])] }], { muted: true }),
  ],
};
