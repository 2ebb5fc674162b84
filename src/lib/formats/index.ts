import { isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import { createSubJob } from "@/lib/jobs/job";
import { findManifestPath } from "./appArchive";
import { UnreadableFileError } from "./errors";
import { assertFileSize, assertUnzippedSize, MAX_SCORE_FILE_MEGABYTES } from "./limits";
import { midiFormat } from "./midi";
import { musicXmlFormat } from "./musicxml";
import { createMeasureLimitCheck, findRootFilePath } from "./musicxml/container";
import { scorePackageFormat } from "./scorePackage";
import type { ImportContext, ImportResult, ScoreFormat, ScoreFormatId } from "./types";
import { isZipFile, openZip } from "./zip";

export const SCORE_FORMATS: Record<ScoreFormatId, ScoreFormat> = {
  musicxml: musicXmlFormat,
  midi: midiFormat,
  package: scorePackageFormat,
};

const SIGNATURE_BYTES = 32;
const MIDI_SIGNATURE = /^(MThd|RIFF[^]{4}RMID)/;
const GUITAR_PRO_SIGNATURE = /^([^]FICHIER GUITARE? PRO|BCF[ZS])/;
/** Power Tab, and TuxGuitar, which writes its name in UTF-16. */
const OTHER_EDITOR_SIGNATURE = /^(ptab|[^]{2}T.u.x.G.u.i.t.a.r)/;
const UNZIP_PROGRESS_FRACTION = 0.3;

function importUnzippedFile(bytes: Uint8Array, context: ImportContext): Promise<ImportResult> {
  const signature = isomorphicDecode(bytes.subarray(0, SIGNATURE_BYTES));
  if (bytes.length === 0) throw new UnreadableFileError("empty");
  if (GUITAR_PRO_SIGNATURE.test(signature)) throw new UnreadableFileError("guitarPro");
  if (OTHER_EDITOR_SIGNATURE.test(signature)) throw new UnreadableFileError("otherEditor");
  return (MIDI_SIGNATURE.test(signature) ? midiFormat : musicXmlFormat).readScore(bytes, context);
}

async function importZipFile(bytes: Uint8Array, context: ImportContext): Promise<ImportResult> {
  const zip = await openZip(bytes);
  if (findManifestPath(zip)) return scorePackageFormat.readScore(bytes, context);
  if (zip.paths.some((path) => path.endsWith(".gpif"))) throw new UnreadableFileError("guitarPro");
  if (zip.paths.some((path) => path.endsWith(".mscx")))
    throw new UnreadableFileError("otherEditor");
  assertUnzippedSize(zip.unzippedByteCount, MAX_SCORE_FILE_MEGABYTES);

  const scorePath =
    (await findRootFilePath(zip, context.job)) ?? zip.paths.find((path) => /\.midi?$/i.test(path));
  if (scorePath === undefined) throw new UnreadableFileError("unknownFormat");
  const unzipJob = createSubJob(context.job, 0, UNZIP_PROGRESS_FRACTION);
  const job = createSubJob(context.job, UNZIP_PROGRESS_FRACTION, 1);
  const scoreBytes = await zip.readBytes(scorePath, unzipJob, createMeasureLimitCheck());
  return importUnzippedFile(scoreBytes, { ...context, job });
}

/** Reads a score in any format. The content decides, because phones mislabel music files. */
export async function importScore(
  bytes: Uint8Array,
  context: ImportContext,
): Promise<ImportResult> {
  assertFileSize(bytes.length, MAX_SCORE_FILE_MEGABYTES);
  return isZipFile(bytes) ? importZipFile(bytes, context) : importUnzippedFile(bytes, context);
}
