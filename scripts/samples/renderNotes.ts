import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type MidiEvent, writeMidi } from "midi-file";

export const RENDER_SAMPLE_RATE = 44_100;

/** At MIDI's default 120 BPM. */
const TICKS_PER_SEC = 960;
const HOLD_SEC = 4;
const SLOT_SEC = 12;
const DRUM_CHANNEL = 9;
const VELOCITY = 100;

function createMidiFile(program: number | undefined, pitches: readonly number[]): Uint8Array {
  const channel = program === undefined ? DRUM_CHANNEL : 0;
  const noteEvents = pitches.flatMap((noteNumber, index): MidiEvent[] => {
    const restTicks = index === 0 ? 0 : (SLOT_SEC - HOLD_SEC) * TICKS_PER_SEC;
    return [
      { type: "noteOn", channel, noteNumber, velocity: VELOCITY, deltaTime: restTicks },
      { type: "noteOff", channel, noteNumber, velocity: 0, deltaTime: HOLD_SEC * TICKS_PER_SEC },
    ];
  });
  const track: MidiEvent[] = [
    { type: "programChange", channel, programNumber: program ?? 0, deltaTime: 0 },
    ...noteEvents,
    { type: "endOfTrack", meta: true, deltaTime: TICKS_PER_SEC },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_SEC / 2 } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

/** Renders each of `pitches` alone, dry and in mono. An undefined `program` is the drum kit. */
export function renderNotes(
  soundfontPath: string,
  program: number | undefined,
  pitches: readonly number[],
): Float32Array[] {
  const directory = mkdtempSync(join(tmpdir(), "samples-"));
  const midiPath = join(directory, "notes.mid");
  const audioPath = join(directory, "notes.raw");
  writeFileSync(midiPath, createMidiFile(program, pitches));
  const options = `-niq -R 0 -C 0 -g 0.5 -r ${RENDER_SAMPLE_RATE} -T raw -O float`.split(" ");
  execFileSync("fluidsynth", [...options, "-F", audioPath, soundfontPath, midiPath]);
  const stereoSamples = new Float32Array(new Uint8Array(readFileSync(audioPath)).buffer);
  rmSync(directory, { recursive: true });

  return pitches.map((_, slotIndex) =>
    Float32Array.from({ length: HOLD_SEC * RENDER_SAMPLE_RATE }, (_value, frameIndex) => {
      const leftIndex = 2 * (slotIndex * SLOT_SEC * RENDER_SAMPLE_RATE + frameIndex);
      return (stereoSamples[leftIndex] + stereoSamples[leftIndex + 1]) / 2;
    }),
  );
}
