import { z } from "zod";
import { type AppArchive, openAppArchive, parseContent } from "@/lib/formats/appArchive";
import { UnreadableFileError } from "@/lib/formats/errors";
import { assertUnzippedSize, MAX_BACKUP_FILE_MEGABYTES } from "@/lib/formats/limits";
import { isZipFile, openZip } from "@/lib/formats/zip";
import { createSubJob, type Job } from "@/lib/jobs/job";
import {
  getKindVersion,
  migrateState,
  type StoredKind,
  type StoredState,
} from "@/store/persistence/storedKind";
import { BACKED_UP_KINDS, getStatePath } from "./backupLayout";

const stateFileSchema = z.object({ version: z.int(), state: z.record(z.string(), z.unknown()) });

export async function openBackup(bytes: Uint8Array, job: Job): Promise<AppArchive> {
  if (!isZipFile(bytes)) throw new UnreadableFileError("notBackup");
  const zip = await openZip(bytes);
  const archive = await openAppArchive(zip, job);
  if (archive?.kind !== "backup") throw new UnreadableFileError("notBackup");
  assertUnzippedSize(zip.unzippedByteCount, MAX_BACKUP_FILE_MEGABYTES);
  return archive;
}

function decodeState(kind: StoredKind, json: string): StoredState {
  const { version, state } = parseContent(() => stateFileSchema.parse(JSON.parse(json)));
  if (version > getKindVersion(kind)) throw new UnreadableFileError("newerVersion");
  // Fields that a later release added take their initial values.
  return parseContent(() =>
    kind.schema.parse({ ...kind.slice.getInitialState(), ...migrateState(kind, state, version) }),
  );
}

/** Resolves to the migrated and validated states in `archive`, by slice name. */
export async function readStates(
  archive: AppArchive,
  job: Job,
): Promise<Record<string, StoredState>> {
  const states: Record<string, StoredState> = {};
  for (const kind of BACKED_UP_KINDS) {
    const path = getStatePath(kind);
    if (!archive.paths.includes(path)) continue;
    const json = await archive.readText(path, createSubJob(job, 0, 0));
    states[kind.slice.name] = decodeState(kind, json);
  }
  return states;
}
