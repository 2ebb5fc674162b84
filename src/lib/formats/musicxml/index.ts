import type { ScoreFormat } from "../types";
import { readMusicXml } from "./reader/readMusicXml";
import { writeMusicXml } from "./writer/writeMusicXml";

export const musicXmlFormat: ScoreFormat = {
  extension: "musicxml",
  mimeType: "application/vnd.recordare.musicxml+xml",
  readScore: readMusicXml,
  writeScore: writeMusicXml,
};
