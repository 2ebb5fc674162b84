import type { GuitarSound } from "@/lib/instrument/sounds";
import { getVoices } from "@/lib/score/time";
import type { Track } from "@/lib/score/types";
import { assignAddresses, getTrackProgram, type MidiAddress } from "../../conversion/generalMidi";
import { escapeText, getInstrumentId, getPartId, writeElement } from "./markup";

function listDrumPitches(track: Track): (number | undefined)[] {
  if (track.instrument !== "drums") return [];
  const notes = track.measures
    .flatMap(getVoices)
    .flat()
    .flatMap((beat) => beat.notes);
  return [...new Set(notes.map((note) => note.drumPitch))];
}

function writeScorePart(track: Track, { channel }: MidiAddress, sound: GuitarSound): string[] {
  const name = escapeText(track.name);
  const drumPitches = listDrumPitches(track);
  const instruments = (drumPitches.length > 0 ? drumPitches : [undefined]).map((drumPitch) => ({
    id: getInstrumentId(track.order, drumPitch),
    midiFields:
      writeElement("midi-channel", channel + 1) +
      writeElement("midi-program", getTrackProgram(track, sound) + 1) +
      (drumPitch === undefined ? "" : writeElement("midi-unpitched", drumPitch + 1)) +
      writeElement("volume", Math.round(100 * (track.volume ?? 1))),
  }));
  return [
    `<score-part id="${getPartId(track.order)}"><part-name>${name}</part-name>`,
    ...instruments.map(
      ({ id }) =>
        `<score-instrument id="${id}"><instrument-name>${name}</instrument-name></score-instrument>`,
    ),
    ...instruments.map(
      ({ id, midiFields }) => `<midi-instrument id="${id}">${midiFields}</midi-instrument>`,
    ),
    "</score-part>",
  ];
}

export function writePartList(tracks: readonly Track[], guitarSound: GuitarSound): string[] {
  const addresses = assignAddresses(tracks);
  const parts = tracks.flatMap((track, index) =>
    writeScorePart(track, addresses[index], guitarSound),
  );
  return ["<part-list>", ...parts, "</part-list>"];
}
