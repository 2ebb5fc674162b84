import type { ScoreFormat } from "../types";
import { readMidi } from "./readMidi";
import { writeMidi } from "./writeMidi";

export const midiFormat: ScoreFormat = {
  extension: "mid",
  mimeType: "audio/midi",
  readScore: readMidi,
  writeScore: writeMidi,
};
