import { buildBeat, buildScore } from "@test/scoreBuilders";
import { layOutScore } from "./engraveScore";

const TRIPLET = { tuplet: { actual: 3, normal: 2 } };

const buildNotes = (count, duration, fields) =>
  Array.from({ length: count }, () => buildBeat(duration, [[3, 0]], fields));
const buildMelody = (frets) => frets.map((fret) => buildBeat(4, [[1, fret]]));
const getContent = (score, measureIndex = 0) => layOutScore(score).plans[measureIndex].content;
const getVoice = (score, measureIndex = 0) => getContent(score, measureIndex).voices[0];
const getAccidentals = (voice) => voice.beats.map(({ notes }) => notes[0].accidental);
const getLengths = (groups) => groups.map((group) => group.length);

describe("accidentals", () => {
  test("an accidental holds until it is cancelled", () => {
    const score = buildScore([buildMelody([2, 2, 1, 1])]);
    expect(getAccidentals(getVoice(score))).toEqual([1, null, 0, null]);
  });

  test("an accidental ends at the barline", () => {
    const score = buildScore([buildMelody([2]), buildMelody([2])]);
    expect(getAccidentals(getVoice(score, 1))).toEqual([1]);
  });

  test("a key signature holds in later measures", () => {
    const bars = [{ key: { fifths: 1, mode: "major" } }, {}];
    const score = buildScore([[], buildMelody([2, 1])], { bars });
    expect(getAccidentals(getVoice(score, 1))).toEqual([null, 0]);
  });

  test("a note tied over the barline leaves its accidental to the next note", () => {
    const tiedBeat = buildBeat(4, [[1, 2, { tieFromPrev: true }]]);
    const score = buildScore([buildMelody([2]), [tiedBeat, ...buildMelody([2])]]);
    expect(getAccidentals(getVoice(score, 1))).toEqual([null, 1]);
  });
});

describe("staff positions", () => {
  test("a guitar's open B is on the middle line", () => {
    const score = buildScore([[buildBeat(4, [[2, 0]])]]);
    expect(getVoice(score).beats[0].notes[0].staffStep).toBe(0);
  });

  test("a bass's open D is on the middle line", () => {
    const score = buildScore([[buildBeat(4, [[2, 0]])]], { tuningId: "bass" });
    expect(getVoice(score).beats[0].notes[0].staffStep).toBe(0);
  });

  test("a hi-hat is a cross above the drum staff", () => {
    const score = buildScore([[buildBeat(4, [[0, 0, { drumPitch: 42 }]])]]);
    score.tracks[0].instrument = "drums";
    expect(getVoice(score).beats[0].notes[0]).toMatchObject({ staffStep: 5, notehead: "x" });
  });

  test("stems point up from low notes and down from high ones", () => {
    const score = buildScore([[buildBeat(4, [[6, 0]]), buildBeat(4, [[1, 0]])]]);
    expect(getVoice(score).beats.map((beat) => beat.stemDirection)).toEqual([1, -1]);
  });
});

describe("grouping", () => {
  test.each([
    ["3/4", 6, [2, 2, 2]],
    ["6/8", 6, [3, 3]],
    ["5/8", 5, [3, 2]],
    ["7/8", 7, [2, 2, 3]],
    ["2/2", 8, [4, 4]],
  ])("eighths in %s are beamed by pulse", (timeSig, count, expectedLengths) => {
    const score = buildScore([buildNotes(count, 8)], { timeSig });
    expect(getLengths(getVoice(score).stemGroups)).toEqual(expectedLengths);
  });

  test("a rest breaks a beam", () => {
    const score = buildScore([[...buildNotes(1, 16), buildBeat(16), ...buildNotes(2, 16)]]);
    expect(getLengths(getVoice(score).stemGroups)).toEqual([1, 2]);
  });

  test("a grace note does not break the beam around it", () => {
    const beats = [...buildNotes(1, 8), ...buildNotes(1, 8, { grace: true }), ...buildNotes(1, 8)];
    expect(getLengths(getVoice(buildScore([beats])).stemGroups)).toEqual([2, 1]);
  });

  test("each triplet gets its own bracket, whatever its note values", () => {
    const beats = [4, 8, 8, 8, 8].flatMap((duration) => buildNotes(1, duration, TRIPLET));
    expect(getLengths(getVoice(buildScore([beats])).tupletGroups)).toEqual([2, 3]);
  });

  test("a short triplet shares the beam of its pulse", () => {
    const score = buildScore([[...buildNotes(1, 8), ...buildNotes(3, 16, TRIPLET)]]);
    expect(getLengths(getVoice(score).stemGroups)).toEqual([4]);
  });

  test("a sextuplet is one bracket", () => {
    const score = buildScore([buildNotes(6, 16, { tuplet: { actual: 6, normal: 4 } })]);
    expect(getLengths(getVoice(score).tupletGroups)).toEqual([6]);
  });
});

describe("two voices", () => {
  function getVoices(beats, secondVoice) {
    const score = buildScore([beats]);
    score.tracks[0].measures[0].secondVoice = secondVoice;
    return getContent(score).voices;
  }

  test("beats that start together are aligned", () => {
    const [melody, bass] = getVoices(buildNotes(8, 8), [buildBeat(2, [[6, 0]]), buildBeat(2)]);
    expect(bass.beats[1].offset).toBe(melody.beats[4].offset);
  });

  test("a bass line in the first voice has its stems down", () => {
    const voices = getVoices([buildBeat(4, [[6, 0]])], buildMelody([0]));
    expect(voices.map(({ beats }) => beats[0].stemDirection)).toEqual([-1, 1]);
  });

  test("a rest moves clear of the other voice's note", () => {
    const [upperVoice, lowerVoice] = getVoices([buildBeat(4, [[4, 0]])], [buildBeat(4)]);
    const noteStep = upperVoice.beats[0].notes[0].staffStep;
    expect(lowerVoice.beats[0].restStaffStep).toBeLessThan(noteStep - 4);
  });
});
