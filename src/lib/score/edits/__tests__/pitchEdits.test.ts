import { formatTrack } from "@test/editorDriver";
import { scoreArbitrary } from "@test/scoreArbitrary";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { BUILT_IN_TUNINGS, findTuning } from "@/lib/instrument/tuning";
import { getSoundingPitch } from "@/lib/score/harmonics";
import { getTrackInstrument } from "@/lib/score/pitches";
import { parseScore } from "@/lib/score/schema";
import { getVoices } from "@/lib/score/time";
import { retuneTrack, switchScoreTuning } from "../retune";
import { addTrack } from "../tracks";
import { transposeScore } from "../transpose";

const getTuning = (tuningId) => findTuning(BUILT_IN_TUNINGS, tuningId);
const buildChordScore = (positions, fields) => buildScore([[buildBeat(4, positions)]], fields);
const retuneFirstTrack = (score, tuningId, mode) =>
  retuneTrack(score, 0, { tuning: getTuning(tuningId), mode }, BUILT_IN_TUNINGS);

function listPitches(score) {
  return score.tracks.map((track) => {
    const instrument = getTrackInstrument(score, track, BUILT_IN_TUNINGS);
    const beats = track.measures.flatMap((measure) => getVoices(measure).flat());
    return beats.map(({ notes }) =>
      notes.map((note) => (note.dead ? "dead" : getSoundingPitch(note, instrument))),
    );
  });
}

test("switching any score to any tuning keeps it valid and keeps every pitch", () => {
  const property = fc.property(
    scoreArbitrary,
    fc.constantFrom(...BUILT_IN_TUNINGS),
    (score, tuning) => {
      const switchedScore = parseScore(switchScoreTuning(score, tuning, BUILT_IN_TUNINGS));
      expect(listPitches(switchedScore)).toEqual(listPitches(score));
    },
  );
  fc.assert(property, { seed: 6, numRuns: 100 });
});

test("a track whose notes do not fit the new tuning keeps its strings", () => {
  const score = buildChordScore([[6, 0]], { tuningId: "drop-d" });
  const switchedScore = switchScoreTuning(score, getTuning("standard"), BUILT_IN_TUNINGS);
  expect(switchedScore.tuningId).toBe("standard");
  expect(switchedScore.tracks[0].openPitches).toEqual([64, 59, 55, 50, 45, 38]);
});

test.each([
  ["keepFrets", "6:7"],
  ["keepPitches", "6:9"],
])("retuning to drop D in mode %s gives %s", (mode, expected) => {
  const { score } = retuneFirstTrack(buildChordScore([[6, 7]]), "drop-d", mode);
  expect(formatTrack(score.tracks[0])).toEqual([expected]);
});

test("keeping frets on fewer strings reports the notes that are lost", () => {
  expect(retuneFirstTrack(buildChordScore([[6, 0]]), "bass", "keepFrets").droppedNoteCount).toBe(1);
});

test("retuning one of two guitars leaves the other as it was", () => {
  const fields = { name: "Guitar 2", instrument: "guitar" };
  const duet = addTrack(buildScore(), fields, BUILT_IN_TUNINGS);
  const { score } = retuneFirstTrack(duet, "drop-d", "keepFrets");
  const lowestPitches = score.tracks.map(
    (track) => getTrackInstrument(score, track, BUILT_IN_TUNINGS).openPitches[5],
  );
  expect(lowestPitches).toEqual([38, 40]);
});

test("transposing an open string down moves it to a lower string", () => {
  const { score } = transposeScore(buildChordScore([[5, 0]]), -1, BUILT_IN_TUNINGS);
  expect(formatTrack(score.tracks[0])).toEqual(["6:4"]);
});

test("transposing a song transposes its key", () => {
  const { score } = transposeScore(buildScore(), 3, BUILT_IN_TUNINGS);
  expect(score.bars[0].key).toEqual({ fifths: -3, mode: "major" });
});

test.each([
  ["C7b9/G", "Eb7b9/Bb"],
  ["Gsus4", "Bbsus4"],
  ["am", "Cm"],
  ["bbmaj7", "Dbmaj7"],
  ["D/f#", "F/A"],
  ["C6/add9", "Eb6/add9"],
  ["Chorus", "Chorus"],
  ["N.C.", "N.C."],
])("transposing the chord name %s up a minor third gives %s", (chordName, expected) => {
  const song = buildScore([[buildBeat(4, [[5, 3]], { chordName })]]);
  const { score } = transposeScore(song, 3, BUILT_IN_TUNINGS);
  expect(score.tracks[0].measures[0].beats[0].chordName).toBe(expected);
});
