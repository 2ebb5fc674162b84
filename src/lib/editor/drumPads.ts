/** General MIDI drum numbers by keypad row: cymbals, toms, and the most used drums nearest the thumb. */
export const DRUM_PAD_ROWS = [
  [49, 51, 53, 44],
  [50, 47, 43, 37],
  [36, 38, 42, 46],
] as const;

/** The drum that each digit of a hardware keyboard plays, from 0 to 9. */
export const DRUM_PITCHES_BY_DIGIT = [44, 36, 38, 42, 46, 50, 47, 43, 49, 51] as const;
