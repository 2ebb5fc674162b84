// Checks voicings with its own formulas and hand rules. It shares no code or data with the generator.

/** Scale degrees; those in brackets may be omitted. */
const FORMULAS = {
  major: "1 3 5",
  minor: "1 b3 5",
  5: "1 5",
  sus2: "1 2 5",
  sus4: "1 4 5",
  sus2sus4: "1 2 4 5",
  dim: "1 b3 b5",
  aug: "1 3 #5",
  6: "1 3 (5) 6",
  m6: "1 b3 (5) 6",
  "6/9": "1 3 (5) 6 9",
  "m6/9": "1 b3 (5) 6 9",
  "6sus4": "1 4 (5) 6",
  add9: "1 3 (5) 9",
  madd9: "1 b3 (5) 9",
  add11: "1 3 (5) 11",
  madd11: "1 b3 (5) 11",
  "add#11": "1 3 (5) #11",
  7: "1 3 (5) b7",
  9: "1 3 (5) b7 9",
  11: "1 (3) (5) b7 9 11",
  13: "1 3 (5) b7 (9) 13",
  "7sus2": "1 2 (5) b7",
  "7sus4": "1 4 (5) b7",
  "9sus4": "1 4 (5) b7 9",
  "13sus4": "1 4 (5) b7 (9) 13",
  "7b5": "1 3 b5 b7",
  "7#5": "1 3 #5 b7",
  "7b9": "1 3 (5) b7 b9",
  "7#9": "1 3 (5) b7 #9",
  "7#11": "1 3 (5) b7 #11",
  "7b13": "1 3 (5) b7 b13",
  "7b5b9": "1 3 b5 b7 b9",
  "7#5b9": "1 3 #5 b7 b9",
  "7#5#9": "1 3 #5 b7 #9",
  "9b5": "1 3 b5 b7 9",
  "9#5": "1 3 #5 b7 9",
  "9#11": "1 3 (5) b7 9 #11",
  "13b9": "1 3 (5) b7 b9 13",
  maj7: "1 3 (5) 7",
  maj9: "1 3 (5) 7 9",
  maj11: "1 3 (5) 7 (9) 11",
  maj13: "1 3 (5) 7 (9) 13",
  maj7sus2: "1 2 (5) 7",
  maj7sus4: "1 4 (5) 7",
  maj7b5: "1 3 b5 7",
  "maj7#5": "1 3 #5 7",
  "maj7#11": "1 3 (5) 7 #11",
  m7: "1 b3 (5) b7",
  m9: "1 b3 (5) b7 9",
  m11: "1 b3 (5) b7 (9) 11",
  m13: "1 b3 (5) b7 (9) 13",
  m7b5: "1 b3 b5 b7",
  "m7#5": "1 b3 #5 b7",
  m9b5: "1 b3 b5 b7 9",
  dim7: "1 b3 b5 bb7",
  mmaj7: "1 b3 (5) 7",
  mmaj9: "1 b3 (5) 7 9",
  mmaj7b5: "1 b3 b5 7",
};

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];

/** The most frets between two fingers, keyed by their numbers. */
const MAX_FRET_GAPS = { 12: 2, 13: 2, 14: 3, 23: 1, 24: 2, 34: 2 };
/** The most strings by which a finger can lie on the bass side of the one before it, as in G7 and Am/G. */
const MAX_CROSSINGS = { 12: 4, 23: 3, 34: 3 };
const MAX_BARRE_WIDTHS = { 1: 7, 2: 1, 3: 4, 4: 2 };

function getAlteration(text) {
  return text.split("#").length - text.split("b").length;
}

function parseNote(noteName) {
  return (MAJOR_SCALE["CDEFGAB".indexOf(noteName[0])] + getAlteration(noteName.slice(1)) + 12) % 12;
}

function listTones({ root, quality }) {
  return FORMULAS[quality].split(" ").map((degree) => {
    const semitones = MAJOR_SCALE[(Number(/\d+/.exec(degree)) - 1) % 7] + getAlteration(degree);
    return { degree, pitchClass: (parseNote(root) + semitones) % 12 };
  });
}

function findNoteFaults(voicing, { openPitches, capo }) {
  const pitches = voicing.frets.flatMap((fret, index) =>
    fret < 0 ? [] : [openPitches.at(-1 - index) + capo + fret],
  );
  const bassPitch = Math.min(...pitches);
  const tones = listTones(voicing);
  const faults = [];

  for (const pitch of pitches) {
    const isSlashBass = voicing.bass && pitch === bassPitch;
    const isChordTone = tones.some(({ pitchClass }) => pitchClass === pitch % 12);
    if (!isChordTone && !isSlashBass) faults.push("foreign note");
  }
  for (const { degree, pitchClass } of tones) {
    const isSounding = pitches.some((pitch) => pitch % 12 === pitchClass);
    if (!isSounding && !degree.startsWith("(")) faults.push(`missing ${degree}`);
  }
  if (voicing.bass && bassPitch % 12 !== parseNote(voicing.bass)) faults.push("wrong bass");
  return faults;
}

function findBarreFaults(frets, { finger, fret, stringIndices }) {
  if (stringIndices.some((index) => frets[index] !== fret)) return ["finger on two frets"];
  const coveredFrets = frets.slice(stringIndices[0], stringIndices.at(-1) + 1);
  if (coveredFrets.length > MAX_BARRE_WIDTHS[finger]) return ["barre too wide"];
  return coveredFrets.some((coveredFret) => coveredFret < fret) ? ["barre covers a string"] : [];
}

function findReachFaults(lower, upper) {
  const pairKey = `${lower.finger}${upper.finger}`;
  if (upper.fret < lower.fret) return ["fingers out of order"];
  if (upper.fret - lower.fret > MAX_FRET_GAPS[pairKey]) return ["stretch too wide"];
  const crossing = lower.stringIndices[0] - upper.stringIndices[0];
  return crossing > (MAX_CROSSINGS[pairKey] ?? Infinity) ? ["fingers cross too far"] : [];
}

/** Lists the reasons why no hand can hold a fingering. */
export function findHandFaults({ frets, fingers }) {
  if (frets.some((fret, index) => fret > 0 !== [1, 2, 3, 4].includes(fingers[index]))) {
    return ["frets and fingers disagree"];
  }
  const placements = [1, 2, 3, 4]
    .filter((finger) => fingers.includes(finger))
    .map((finger) => ({
      finger,
      fret: frets[fingers.indexOf(finger)],
      stringIndices: [...fingers.keys()].filter((index) => fingers[index] === finger),
    }));
  return placements.flatMap((placement, index) => [
    ...findBarreFaults(frets, placement),
    ...placements.slice(index + 1).flatMap((upper) => findReachFaults(placement, upper)),
  ]);
}

/** Lists what is wrong with `voicing` on `instrument`; a correct one has no faults. */
export function findVoicingFaults(voicing, instrument) {
  return [...findNoteFaults(voicing, instrument), ...findHandFaults(voicing)];
}
