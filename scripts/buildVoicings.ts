// Writes the standard-tuning voicings that the app bundles. Run it after changing the generator.
import { writeFileSync } from "node:fs";
import { createChord, getChordName } from "@/lib/chords/chordName";
import { generateFingerings } from "@/lib/chords/generator/generateFingerings";
import { CHORD_QUALITIES } from "@/lib/chords/qualities";
import { getChordTones, ROOT_NAMES } from "@/lib/chords/tones";
import { formatFingering } from "@/lib/chords/voicing";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";

const OUTPUT_PATH = "src/data/generated/voicings.json";

/** The bundled slash chords. The app generates any other on demand. */
const QUALITIES_OVER_ANY_BASS = ["major", "minor"];
const QUALITIES_OVER_CHORD_TONES = ["7", "m7", "maj7"];

function listBassNotes(root: string, quality: string): string[] {
  if (QUALITIES_OVER_ANY_BASS.includes(quality)) return ROOT_NAMES;
  if (!QUALITIES_OVER_CHORD_TONES.includes(quality)) return [root];
  return getChordTones({ root, quality }).map(({ pitchClass }) => ROOT_NAMES[pitchClass]);
}

const instrument = createInstrument(STANDARD_TUNING);
const lines: string[] = [];
let voicingCount = 0;

for (const root of ROOT_NAMES) {
  for (const { id: quality } of CHORD_QUALITIES) {
    for (const bass of listBassNotes(root, quality)) {
      const chord = createChord(root, quality, bass);
      const fingerings = generateFingerings(chord, instrument).map(formatFingering);
      lines.push(`"${getChordName(chord)}":${JSON.stringify(fingerings)}`);
      voicingCount += fingerings.length;
    }
  }
}

// One chord per line keeps diffs readable.
writeFileSync(OUTPUT_PATH, `{\n${lines.join(",\n")}\n}\n`);
console.log(`${OUTPUT_PATH}: ${voicingCount} voicings of ${lines.length} chords`);
