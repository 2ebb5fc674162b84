import { createRecordingAudioOutput } from "@test/recordingAudioOutput";
import { scoreArbitrary } from "@test/scoreArbitrary";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { Transport } from "@/lib/playback/transport";
import { insertMeasures } from "@/lib/score/edits/measures";
import { createScoreSequence } from "../scoreSequence";
import { findBeatAt } from "../timedBeats";
import { continueTimeline, createTimeline } from "../timeline";

const MIX = { guitarSound: "steel" };
const { downbeat, beat: offbeat } = CLICK_PITCHES;

/** One whole note on the low E string (pitch 40) in each measure; a measure lasts 2 s. */
const buildWholeNotes = (frets, fields) =>
  buildScore(
    frets.map((fret) => [buildBeat(1, [[6, fret]])]),
    fields,
  );

function listEvents(score, options = {}, mix = {}, toSec = 100) {
  const timeline = createTimeline(score, BUILT_IN_TUNINGS, options);
  return createScoreSequence(timeline, { ...MIX, ...mix }).getEvents(0, toSec);
}

const roundTime = (timeSec) => Number(timeSec.toFixed(3));
const listTimes = (events) => events.map((event) => roundTime(event.timeSec));
const listPitches = (events) => events.map((event) => event.pitch);

describe("timing", () => {
  test("tempo changes and the tempo scale combine", () => {
    const score = buildWholeNotes([0, 1, 2], { bars: [{}, { tempo: 60 }, {}] });
    expect(listTimes(listEvents(score, { tempoScale: 2 }))).toEqual([0, 1, 3]);
  });

  test("a repeat returns to the tempo of its first measure", () => {
    const score = buildWholeNotes([0, 1], { bars: [{}, { tempo: 60, repeatCount: 2 }] });
    expect(listTimes(listEvents(score))).toEqual([0, 2, 6, 8]);
  });

  test("a loop repeats its measures without a gap", () => {
    const options = { loop: true, range: { firstMeasureIndex: 1, lastMeasureIndex: 2 } };
    const events = listEvents(buildWholeNotes([0, 1, 2, 3]), options, {}, 9);
    expect(listPitches(events)).toEqual([41, 42, 41, 42, 41]);
    expect(listTimes(events)).toEqual([0, 2, 4, 6, 8]);
  });

  test("the tempo ramp speeds each pass up to its limit", () => {
    const options = { loop: true, tempoScale: 0.5, tempoRamp: { step: 0.3, maxScale: 1 } };
    expect(listTimes(listEvents(buildWholeNotes([0]), options, {}, 11))).toEqual([
      0, 4, 6.5, 8.5, 10.5,
    ]);
  });

  test("playback starts at the given beat", () => {
    const score = buildScore([[0, 1, 2].map((fret) => buildBeat(4, [[6, fret]]))]);
    const startAt = { trackIndex: 0, measureIndex: 0, voiceIndex: 0, beatIndex: 1 };
    expect(listEvents(score, { startAt })).toMatchObject([
      { pitch: 41, timeSec: 0 },
      { pitch: 42, timeSec: 0.5 },
    ]);
  });

  test("a count-in runs on into a pickup", () => {
    const score = buildScore([[buildBeat(4, [[6, 0]])]], {
      timeSig: "2/4",
      bars: [{ pickup: true }],
    });
    const events = listEvents(score, { countInBars: 1 });
    expect(listPitches(events)).toEqual([downbeat, offbeat, downbeat, 40]);
    expect(listTimes(events)).toEqual([0, 0.5, 1, 1.5]);
  });

  test("6/8 clicks twice a measure", () => {
    const events = listEvents(buildScore([[]], { timeSig: "6/8" }), {}, { click: true });
    expect(listTimes(events)).toEqual([0, 0.75]);
  });

  test("a grace note comes before its beat, across a bar line", () => {
    const grace = buildBeat(8, [[6, 1]], { grace: true });
    const score = buildScore([[], [grace, buildBeat(1, [[6, 2]])]]);
    expect(listTimes(listEvents(score))).toEqual([1.94, 2]);
  });

  test("a time maps to the beat that sounds, in any pass of a loop", () => {
    const timeline = createTimeline(buildWholeNotes([0, 1]), BUILT_IN_TUNINGS, { loop: true });
    expect(findBeatAt(timeline, 403, 0).address.measureIndex).toBe(1);
  });
});

describe("articulation", () => {
  const getSecondEvent = (marks, fret = 7) =>
    listEvents(buildScore([[buildBeat(4, [[6, 5]]), buildBeat(2, [[6, fret, marks]])]]))[1];
  const listCurve = (event) => event.pitchCurve.map((point) => point.semitones);

  test("a tie over the bar line lengthens one note", () => {
    const tiedBeat = buildBeat(4, [[6, 0, { tieFromPrev: true }]]);
    const events = listEvents(buildScore([[buildBeat(1, [[6, 0]])], [tiedBeat]]));
    expect(events).toMatchObject([{ pitch: 40, durationSec: 2.5 }]);
  });

  test("a bend rises by its size", () => {
    expect(listCurve(getSecondEvent({ bendSemitones: 1 }))).toEqual([0, 1]);
  });

  test("a slide starts at the previous fret", () => {
    expect(listCurve(getSecondEvent({ technique: "slide" }))).toEqual([-2, 0]);
  });

  test("a hammer-on is not picked", () => {
    expect(getSecondEvent({ technique: "hammer" }).legato).toBe(true);
  });

  test("the seventh-fret harmonic sounds an octave and a fifth above the string", () => {
    expect(getSecondEvent({ harmonic: true }).pitch).toBe(59);
  });
});

describe("mixing", () => {
  function listGains(firstFields, secondFields, mix) {
    const score = buildWholeNotes([0]);
    const tracks = [
      { ...score.tracks[0], id: "first", ...firstFields },
      { ...score.tracks[0], id: "second", order: 1, volume: 0.5, ...secondFields },
    ];
    return listEvents({ ...score, tracks }, {}, mix).map((event) => event.gain);
  }

  test("a muted track is silent", () => {
    expect(listGains({ muted: true }, {})).toEqual([0.5]);
  });

  test("a solo track silences the others", () => {
    expect(listGains({ solo: true }, {})).toEqual([1]);
  });

  test("muting a solo track from outside leaves the others playing", () => {
    expect(listGains({ solo: true }, {}, { mutedTrackIds: ["first"] })).toEqual([0.5]);
  });
});

describe("changes during playback", () => {
  const playedScore = buildWholeNotes([0, 1, 2]);

  async function playWithChange(editedScore, options = {}) {
    const output = createRecordingAudioOutput();
    const transport = new Transport(output);
    const timeline = createTimeline(playedScore, BUILT_IN_TUNINGS);
    await transport.startSequence(createScoreSequence(timeline, MIX), { owner: "test" });
    const originTimeSec = transport.getOriginTimeSec();
    output.advanceClock(3);
    const source = { score: editedScore, tunings: BUILT_IN_TUNINGS, options };
    transport.replaceSequence((switchSec) =>
      createScoreSequence(continueTimeline(timeline, switchSec, source), MIX),
    );
    output.advanceClock(20);
    return output
      .getAudibleNotes()
      .map((note) => [note.pitch, roundTime(note.atTime - originTimeSec)]);
  }

  test("an edit replaces the note that was already scheduled", async () => {
    expect((await playWithChange(buildWholeNotes([0, 1, 9]))).slice(2)).toEqual([[49, 4]]);
  });

  test("a new speed applies from the present position", async () => {
    const notes = await playWithChange(buildWholeNotes([0, 1, 2]), { tempoScale: 0.5 });
    expect(notes.slice(2)).toEqual([[42, 5]]);
  });

  test("inserting earlier measures does not move the playback position", async () => {
    expect((await playWithChange(insertMeasures(playedScore, 0, 2))).slice(2)).toEqual([[42, 4]]);
  });

  test("deleting the sounding measures ends playback", async () => {
    expect((await playWithChange(buildWholeNotes([0]))).slice(2)).toEqual([]);
  });
});

test("any score gives the same finite events however the window is split", () => {
  const property = fc.property(
    scoreArbitrary,
    fc.integer({ min: 1, max: 79 }),
    (score, eighths) => {
      const timeline = createTimeline(score, BUILT_IN_TUNINGS, {
        loop: true,
        countInBars: eighths % 2,
      });
      const { getEvents } = createScoreSequence(timeline, { ...MIX, click: true });
      const events = getEvents(0, 10);
      expect([...getEvents(0, eighths / 8), ...getEvents(eighths / 8, 10)]).toEqual(events);
      expect(events.every((event) => Number.isFinite(event.pitch + event.timeSec))).toBe(true);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 60 });
});
