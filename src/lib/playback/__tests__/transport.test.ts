import { createRecordingAudioOutput } from "@test/recordingAudioOutput";
import { createRange } from "@/lib/common/math";
import { createSequence } from "../sequence";
import { Transport } from "../transport";

const OWNER = { owner: "test" };

function createPulse(pitch, noteCount, fields = {}) {
  const events = createRange(0, noteCount - 1).map((index) => ({
    timeSec: index * 0.5,
    sound: "steel",
    pitch,
    ...fields,
  }));
  return createSequence(events, noteCount * 0.5);
}

let output;
let transport;

beforeEach(() => {
  output = createRecordingAudioOutput();
  transport = new Transport(output);
});

test("only two seconds of a long sequence are scheduled at a time", async () => {
  await transport.startSequence(createPulse(52, 100), OWNER);
  expect(output.notes).toHaveLength(4);
});

test("every event is scheduled once, at its time from the origin", async () => {
  await transport.startSequence(createPulse(52, 20), OWNER);
  const originTimeSec = transport.getOriginTimeSec();

  output.advanceClock(11);

  const expectedTimes = createRange(0, 19).map((index) => originTimeSec + index * 0.5);
  expect(output.notes.map((note) => note.atTime)).toEqual(expectedTimes);
});

test("refilling continues through a rest longer than the lookahead", async () => {
  await transport.startSequence(
    createSequence([{ timeSec: 9, sound: "steel", pitch: 52 }], 10),
    OWNER,
  );
  output.advanceClock(9);
  expect(output.notes).toHaveLength(1);
});

test("a thread blocked for a second loses no note", async () => {
  await transport.startSequence(createPulse(52, 20), OWNER);
  output.advanceClock(2);
  output.blockThread(1);
  output.advanceClock(8);
  expect(output.getAudibleNotes()).toHaveLength(20);
});

test("notes that became overdue in a long block are dropped, not played late", async () => {
  await transport.startSequence(createPulse(52, 20), OWNER);
  output.blockThread(5);
  output.advanceClock(6);
  expect(output.notes.filter((note) => note.atTime > 2 && note.atTime < 5)).toEqual([]);
});

test("a note stops the previous note of its choke group as it starts", async () => {
  await transport.startSequence(createPulse(52, 2, { chokeGroup: "string-4" }), OWNER);
  expect(output.notes[0].stopTime).toBe(output.notes[1].atTime);
});

test("replacing the sequence swaps the notes that have not sounded", async () => {
  await transport.startSequence(createPulse(52, 6), OWNER);
  output.advanceClock(1.2);

  transport.replaceSequence(() => createPulse(55, 6));
  output.advanceClock(3);

  expect(output.getAudibleNotes().map((note) => note.pitch)).toEqual([52, 52, 52, 55, 55, 55]);
});

test("replacing the sequence leaves unchanged notes scheduled", async () => {
  await transport.startSequence(createPulse(52, 4), OWNER);
  transport.replaceSequence(() => createPulse(52, 4));
  expect(output.notes).toHaveLength(4);
});

test("a slow replacement loses no unchanged note", async () => {
  await transport.startSequence(createPulse(52, 4), OWNER);
  output.advanceClock(0.4);

  transport.replaceSequence(() => {
    output.blockThread(0.3);
    return createPulse(52, 4);
  });

  expect(output.notes.map((note) => note.stopTime)).toEqual(Array(4).fill(Infinity));
});

test("a slow replacement keeps the old note in place of one that became overdue", async () => {
  await transport.startSequence(createPulse(52, 4), OWNER);
  output.advanceClock(0.4);

  transport.replaceSequence(() => {
    output.blockThread(0.3);
    return createPulse(55, 4);
  });

  const uncutNotes = output.notes.filter((note) => note.stopTime === Infinity);
  expect(uncutNotes.map((note) => note.pitch)).toEqual([52, 52, 55, 55]);
});

test("a note rings on when the note that would have choked it is cancelled", async () => {
  await transport.startSequence(createPulse(52, 2, { chokeGroup: "string-4" }), OWNER);
  output.advanceClock(0.2);

  transport.replaceSequence(() => createSequence([], 2));

  expect(output.notes[0].stopTime).toBe(Infinity);
});

test("starting a sequence stops the one that is playing", async () => {
  await transport.startSequence(createPulse(52, 20), { owner: "metronome" });
  await transport.startSequence(createPulse(55, 2), OWNER);
  output.advanceClock(11);
  expect(output.getAudibleNotes().map((note) => note.pitch)).toEqual([55, 55]);
});

test("an owner cannot stop another owner's sequence", async () => {
  await transport.startSequence(createPulse(52, 20), OWNER);
  transport.stopSequence("another owner");
  expect(transport.getPlaybackInfo()).toEqual(OWNER);
});

test("stopping while the sounds load plays nothing", async () => {
  const start = transport.startSequence(createPulse(52, 4), OWNER);
  transport.stopSequence();
  await start;
  expect(output.notes).toEqual([]);
});

test("a preview of prepared sounds is scheduled synchronously", async () => {
  await output.prepareSounds(["steel"]);
  void transport.playPreview([{ timeSec: 0, sound: "steel", pitch: 64 }]);
  expect(output.notes).toHaveLength(1);
});

test("a sequence of prepared sounds is scheduled synchronously", async () => {
  await output.prepareSounds(["steel"]);
  void transport.startSequence(createPulse(52, 4), OWNER);
  expect(output.notes).toHaveLength(4);
});

test("the transport is idle once the sequence has ended", async () => {
  await transport.startSequence(createPulse(52, 4), OWNER);
  output.advanceClock(2.1);
  expect(transport.getPlaybackInfo()).toBeNull();
});

test("a preview leaves the sequence playing", async () => {
  await transport.startSequence(createPulse(52, 4), OWNER);
  await transport.playPreview([{ timeSec: 0, sound: "steel", pitch: 64 }]);
  expect(output.getAudibleNotes()).toHaveLength(5);
});

test("the reference pitch retunes guitars but not drums", async () => {
  transport.setReferencePitch(432);
  await transport.playPreview([
    { timeSec: 0, sound: "steel", pitch: 52 },
    { timeSec: 0, sound: "drums", pitch: 38 },
  ]);
  expect(output.notes.map((note) => note.rate)).toEqual([432 / 440, 1]);
});
