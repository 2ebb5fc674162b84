import fc from "fast-check";
import { GUITAR_SOUNDS } from "@/lib/instrument/sounds";
import { BUILT_IN_TUNINGS, getOpenPitches, isBassTuning } from "@/lib/instrument/tuning";
import { DURATIONS } from "@/lib/score/types";

const GUITAR_TUNINGS = BUILT_IN_TUNINGS.filter((tuning) => !isBassTuning(tuning));
const BASS_TUNINGS = BUILT_IN_TUNINGS.filter(isBassTuning);
const DATE = "2026-01-02T03:04:05.000Z";

/** A record that always has `requiredFields`, and each of `rareFields` one time in five. */
function createRecordArbitrary(requiredFields, rareFields) {
  const rareEntries = Object.entries(rareFields).map(([name, arbitrary]) => [
    name,
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 }),
  ]);
  return fc
    .record({ ...requiredFields, ...Object.fromEntries(rareEntries) })
    .map((record) =>
      Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)),
    );
}

const flagArbitrary = fc.constant(true);
const tempoArbitrary = fc.integer({ min: 20, max: 400 });
const nameArbitrary = fc.constantFrom("Riff", "Кино / <A&B> F♯", `"Rock" 'n' roll 🎸`, "=1+1");

function createFrettedNotesArbitrary(stringCount) {
  const noteArbitrary = createRecordArbitrary(
    {
      string: fc.integer({ min: 1, max: stringCount }),
      fret: fc.integer({ min: 0, max: 24 }),
      tieFromPrev: fc.boolean(),
    },
    {
      technique: fc.constantFrom("hammer", "pull", "slide", "bend"),
      bendSemitones: fc.constantFrom(0.5, 1, 2, 3),
      dead: flagArbitrary,
      palmMute: flagArbitrary,
      vibrato: flagArbitrary,
      harmonic: flagArbitrary,
    },
  );
  return fc.uniqueArray(noteArbitrary, { selector: (note) => note.string, maxLength: 3 });
}

const drumNotesArbitrary = fc
  .uniqueArray(fc.integer({ min: 35, max: 81 }), { maxLength: 3 })
  .map((pitches) =>
    pitches.map((drumPitch) => ({ string: 0, fret: 0, tieFromPrev: false, drumPitch })),
  );

function createMeasureArbitrary(notesArbitrary) {
  const beatArbitrary = createRecordArbitrary(
    { duration: fc.constantFrom(...DURATIONS), dotted: fc.boolean(), notes: notesArbitrary },
    {
      chordName: fc.constantFrom("C", "Am7", "F#m7b5", "Bb/D", "E7#9", "Dsus4", "C6/9", "N.C."),
      tuplet: fc.constantFrom(
        { actual: 3, normal: 2 },
        { actual: 5, normal: 4 },
        { actual: 7, normal: 4 },
      ),
      grace: flagArbitrary,
    },
  ).map(({ grace, ...beat }) =>
    grace && beat.notes.length > 0 && !beat.chordName ? { ...beat, grace } : beat,
  );
  const voiceArbitrary = fc.array(beatArbitrary, { maxLength: 5 });
  const secondVoice = voiceArbitrary.filter((beats) => beats.some((beat) => beat.notes.length > 0));
  return createRecordArbitrary({ beats: voiceArbitrary }, { secondVoice });
}

/** Keeps a tie only where the previous beat of the voice has a note on the string to continue. */
function repairTies(measures, voiceField) {
  let previousNotes = [];
  return measures.map((measure) => {
    if (!measure[voiceField]?.length) {
      previousNotes = [];
      return measure;
    }
    const beats = measure[voiceField].map((beat) => {
      const notes = beat.notes.map((note) => {
        const origin = previousNotes.find(({ string }) => string === note.string);
        return note.tieFromPrev && origin
          ? { string: note.string, fret: origin.fret, tieFromPrev: true }
          : { ...note, tieFromPrev: false };
      });
      previousNotes = notes;
      return { ...beat, notes };
    });
    return { ...measure, [voiceField]: beats };
  });
}

function createOwnStrings(tuning) {
  return { stringCount: tuning.strings.length, openPitches: getOpenPitches(tuning) };
}

function createTrackArbitrary(tuning, timeSigs) {
  const stringCount = tuning.strings.length;
  const guitarArbitrary = createRecordArbitrary(
    { instrument: fc.constant("guitar") },
    {
      capo: fc.integer({ min: 1, max: 12 }),
      sound: fc.constantFrom(...GUITAR_SOUNDS),
      ownStrings: fc.constantFrom(...GUITAR_TUNINGS).map(createOwnStrings),
    },
  ).map(({ ownStrings, ...fields }) => ({ ...fields, stringCount, ...ownStrings }));
  const bassArbitrary = fc
    .constantFrom(...BASS_TUNINGS)
    .map((bassTuning) => ({ instrument: "bass", ...createOwnStrings(bassTuning) }));
  const drumsArbitrary = fc.constant({ instrument: "drums", stringCount });

  return fc
    .oneof({ arbitrary: guitarArbitrary, weight: 3 }, bassArbitrary, drumsArbitrary)
    .chain((instrumentFields) => {
      const measureArbitrary = createMeasureArbitrary(
        instrumentFields.instrument === "drums"
          ? drumNotesArbitrary
          : createFrettedNotesArbitrary(instrumentFields.stringCount),
      );
      const measures = fc
        .tuple(...timeSigs.map(() => measureArbitrary))
        .map((list) =>
          list.map((voices, index) => ({ index, timeSig: timeSigs[index], ...voices })),
        )
        .map((list) => repairTies(repairTies(list, "beats"), "secondVoice"));
      return createRecordArbitrary(
        { name: nameArbitrary, muted: fc.boolean(), measures },
        { solo: flagArbitrary, volume: fc.constantFrom(0.25, 0.5, 0.8) },
      ).map((fields) => ({ ...instrumentFields, ...fields }));
    });
}

const barArbitrary = createRecordArbitrary(
  { timeSig: fc.constantFrom("4/4", "3/4", "6/8", "7/8", "2/2", "5/16") },
  {
    tempo: tempoArbitrary,
    key: createRecordArbitrary(
      { fifths: fc.integer({ min: -7, max: 7 }), mode: fc.constantFrom("major", "minor") },
      {},
    ),
    repeatStart: flagArbitrary,
    repeatCount: fc.integer({ min: 2, max: 4 }),
    endings: fc.constantFrom([1], [2], [1, 2]),
    pickup: flagArbitrary,
  },
);

/** Valid scores that use every optional field. Voices may be empty, short or overfull. */
export const scoreArbitrary = fc
  .tuple(fc.constantFrom(...GUITAR_TUNINGS), fc.array(barArbitrary, { minLength: 1, maxLength: 4 }))
  .chain(([tuning, barFields]) => {
    const timeSigs = barFields.map(({ timeSig }) => timeSig);
    const bars = barFields.map(({ timeSig: _timeSig, tempo, ...bar }, index) =>
      index > 0 && tempo ? { ...bar, tempo } : bar,
    );
    const tracks = fc
      .array(createTrackArbitrary(tuning, timeSigs), { minLength: 1, maxLength: 3 })
      .map((list) => list.map((track, order) => ({ ...track, id: `track-${order}`, order })));
    return fc
      .record({ id: fc.uuid(), title: nameArbitrary, tempo: tempoArbitrary, tracks })
      .map((fields) => ({
        ...fields,
        tuningId: tuning.id,
        timeSig: timeSigs[0],
        createdAt: DATE,
        updatedAt: DATE,
        bars,
      }));
  });
