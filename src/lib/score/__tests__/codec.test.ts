import { buildBeat, buildScore } from "@test/scoreBuilders";
import { decodeScore, encodeScore } from "../codec";

test("a score with every optional field decodes to what was encoded", () => {
  const marks = {
    technique: "hammer",
    bendSemitones: 1,
    dead: true,
    palmMute: true,
    vibrato: true,
    harmonic: true,
  };
  const beats = [
    buildBeat(64, [[1, 24, marks]], { grace: true }),
    buildBeat(8, [[2, 0]], { tuplet: { actual: 3, normal: 2 }, chordName: "Em", dotted: true }),
  ];
  const score = buildScore([beats, [buildBeat(1, [[2, 0, { tieFromPrev: true }]])]], {
    bars: [
      { pickup: true, key: { fifths: -3, mode: "minor" } },
      { tempo: 90, repeatStart: true, repeatCount: 3, endings: [1, 2] },
    ],
  });
  Object.assign(score.tracks[0], { capo: 2, openPitches: [62, 57, 55, 50, 45, 38], volume: 0.5 });
  score.tracks[0].measures[1].secondVoice = [buildBeat(2)];

  expect(decodeScore(encodeScore(score))).toEqual(score);
});

test("a voice that is mutated between two encodings is encoded afresh", () => {
  const score = buildScore([[buildBeat(4, [[1, 3]])]]);
  encodeScore(score);

  score.tracks[0].measures[0].beats[0].notes[0].fret = 5;

  expect(decodeScore(encodeScore(score))).toEqual(score);
});

test.each([
  ["a fret above 24", [[1, 25]], /fret/],
  ["a string beyond the string count", [[7, 0]], /string 7 is outside/],
  [
    "two notes on one string",
    [
      [3, 1],
      [3, 2],
    ],
    /two notes/,
  ],
])("%s is rejected", (_description, positions, expectedMessage) => {
  const json = encodeScore(buildScore([[buildBeat(4, positions)]]));
  expect(() => decodeScore(json)).toThrow(expectedMessage);
});
