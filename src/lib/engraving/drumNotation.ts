import type { Notehead } from "./layout/types";

/** A position on the drum staff, named as in the treble clef, and its notehead. */
interface DrumNotation {
  step: string;
  octave: number;
  notehead: Notehead;
}

/** Each row ends with the General MIDI drum numbers that are written that way. */
const DRUM_KEY: [string, number, Notehead, number[]][] = [
  ["E", 4, "normal", [35]], // Second kick
  ["F", 4, "normal", [36]], // Kick
  ["C", 5, "normal", [38, 40]], // Snares
  ["C", 5, "x", [37]], // Side stick
  ["B", 4, "x", [39]], // Clap
  ["G", 4, "normal", [41]], // Toms and hand drums, lowest first
  ["A", 4, "normal", [43, 64]],
  ["B", 4, "normal", [45, 62, 63, 66]],
  ["D", 5, "normal", [47, 61, 65]],
  ["E", 5, "normal", [48, 60]],
  ["F", 5, "normal", [50]],
  ["D", 4, "x", [44]], // Pedal hi-hat
  ["G", 5, "x", [42]], // Closed hi-hat
  ["G", 5, "circle-x", [46]], // Open hi-hat
  ["F", 5, "x", [51, 59]], // Rides
  ["F", 5, "diamond", [53]], // Ride bell
  ["A", 5, "x", [49]], // Crash
  ["B", 5, "x", [57]], // Second crash
  ["B", 5, "circle-x", [52]], // China
  ["C", 6, "x", [55]], // Splash
  ["E", 5, "triangle", [56, 67, 68]], // Cowbell and agogos
  ["B", 4, "triangle", [54]], // Tambourine
];
const OTHER_PERCUSSION: DrumNotation = { step: "D", octave: 5, notehead: "triangle" };

const NOTATION_BY_DRUM_PITCH = new Map(
  DRUM_KEY.flatMap(([step, octave, notehead, drumPitches]) =>
    drumPitches.map((drumPitch) => [drumPitch, { step, octave, notehead }] as const),
  ),
);

export function getDrumNotation(drumPitch: number): DrumNotation {
  return NOTATION_BY_DRUM_PITCH.get(drumPitch) ?? OTHER_PERCUSSION;
}
