// Usage: npx tsx scripts/fitFingeringCosts.ts <GuitarSet labels as JSON>
// The file holds {clips: [{player, kind, notes: [[onset, offset, pitch, string, fret]]}]}.
// Prints the string accuracy on each player when held out, then writes the costs fitted on all.
import { readFileSync, writeFileSync } from "node:fs";
import { computeSum, createRange } from "@/lib/common/math";
import { chooseStrings } from "@/lib/instrument/stringChooser";
import { groupChords, listChordPitches } from "@/lib/transcription/chords";
import { COST_TABLE_SIZES, createFingeringModel } from "@/lib/transcription/fingeringModel";
import { createRandom } from "../test/createRandom";
import { fitCosts } from "./fingering/fitCosts";
import {
  countMatches,
  createLattice,
  ENTRY_COUNT,
  getEntryIndex,
  GUITAR,
  type LabelledChord,
  type LatticeLayer,
  TABLE_NAMES,
} from "./fingering/lattice";

const OUTPUT_PATH = "src/data/generated/fingeringCosts.json";
/** The transcriber misses some notes of a chord, so the costs are fitted on incomplete chords. */
const CHORD_NOTE_DROPOUT = 0.3;

interface LabelsFile {
  clips: { player: string; kind: string; notes: number[][] }[];
}

interface Clip {
  player: string;
  kind: string;
  chords: LabelledChord[];
  lattice: LatticeLayer[];
}

function dropChordNotes(chords: readonly LabelledChord[], seed: number): LabelledChord[] {
  const getRandom = createRandom(seed);
  return groupChords(
    chords.flatMap(({ notes }) =>
      notes.filter(() => notes.length === 1 || getRandom() >= CHORD_NOTE_DROPOUT),
    ),
  );
}

function readClips(path: string): Clip[] {
  const file: LabelsFile = JSON.parse(readFileSync(path, "utf8"));
  return file.clips.map(({ player, kind, notes }, index) => {
    const chords = groupChords(
      notes.map(([onsetSec, offsetSec, pitch, string, fret]) => ({
        onsetSec,
        offsetSec,
        pitch,
        string,
        fret,
      })),
    );
    return { player, kind, chords, lattice: createLattice(dropChordNotes(chords, index)) };
  });
}

function fitClips(clips: readonly Clip[]): Float64Array {
  // Shifts start out costly, so that the unlabelled hand position means something from the start.
  const initialCosts = new Float64Array(ENTRY_COUNT);
  const [rowCount, columnCount] = COST_TABLE_SIZES.shift;
  for (let row = 0; row < rowCount; row++) {
    initialCosts.set(createRange(2, columnCount + 1), getEntryIndex("shift", row, 0));
  }
  return fitCosts(
    clips.map((clip) => clip.lattice),
    initialCosts,
  );
}

function measureAccuracy({ chords }: Clip, costs: Float64Array): number {
  const model = createFingeringModel(chords, GUITAR, (...entry) => costs[getEntryIndex(...entry)]);
  const matchCounts = chooseStrings(chords.map(listChordPitches), GUITAR, model).map(
    (placement, index) => countMatches(chords[index], placement),
  );
  return computeSum(matchCounts) / computeSum(chords.map(({ notes }) => notes.length));
}

function printAccuracy(label: string, clips: readonly Clip[], costs: Float64Array): void {
  const figures = ["solo", "comp"].map((kind) => {
    const accuracies = clips
      .filter((clip) => clip.kind === kind)
      .map((clip) => measureAccuracy(clip, costs));
    return `${kind} ${(computeSum(accuracies) / accuracies.length).toFixed(3)}`;
  });
  console.log(`${label}: ${figures.join(", ")}`);
}

function formatCosts(costs: Float64Array): string {
  const tables = TABLE_NAMES.map((tableName) => {
    const [rowCount, columnCount] = COST_TABLE_SIZES[tableName];
    const rows = createRange(0, rowCount - 1).map((row) => {
      const start = getEntryIndex(tableName, row, 0);
      return Array.from(costs.subarray(start, start + columnCount), (cost) =>
        Number(cost.toFixed(2)),
      );
    });
    return [tableName, rows];
  });
  return `${JSON.stringify(Object.fromEntries(tables))}\n`;
}

function fitFingeringCosts(labelsPath: string | undefined): void {
  if (!labelsPath) throw new Error("Usage: fitFingeringCosts.ts <labels file>");
  const clips = readClips(labelsPath);
  for (const player of new Set(clips.map((clip) => clip.player))) {
    const heldOutClips = clips.filter((clip) => clip.player === player);
    const trainingClips = clips.filter((clip) => clip.player !== player);
    printAccuracy(`Player ${player}, held out`, heldOutClips, fitClips(trainingClips));
  }
  const costs = fitClips(clips);
  printAccuracy("All players, fitted", clips, costs);
  writeFileSync(OUTPUT_PATH, formatCosts(costs));
}

fitFingeringCosts(process.argv[2]);
