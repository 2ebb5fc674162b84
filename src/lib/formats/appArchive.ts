// The container of score packages and backups: a zip whose manifest names its kind and version.
import { z } from "zod";
import { createSubJob, type Job } from "@/lib/jobs/job";
import { UnreadableFileError } from "./errors";
import { createZip, type ZipArchive } from "./zip";

const MANIFEST_PATH = "fretwren.json";
const ARCHIVE_VERSION = 1;

const manifestSchema = z.object({ kind: z.enum(["score", "backup"]), version: z.int().min(1) });
type ArchiveKind = z.infer<typeof manifestSchema>["kind"];

/** Paths are relative to the manifest. */
export interface AppArchive extends Pick<ZipArchive, "paths" | "readText"> {
  kind: ArchiveKind;
}

/** Returns the result of `parse`, and turns its failure into the clean refusal. */
export function parseContent<Content>(parse: () => Content): Content {
  try {
    return parse();
  } catch {
    throw new UnreadableFileError("malformedContent");
  }
}

/** An archive that was unzipped and compressed again has its files inside a directory. */
export function findManifestPath(zip: ZipArchive): string | undefined {
  return zip.paths.find((path) => path.split("/").at(-1) === MANIFEST_PATH);
}

/** Resolves to null for a zip that another program made. */
export async function openAppArchive(zip: ZipArchive, job: Job): Promise<AppArchive | null> {
  const manifestPath = findManifestPath(zip);
  if (manifestPath === undefined) return null;
  const manifestJson = await zip.readText(manifestPath, createSubJob(job, 0, 0));
  const { kind, version } = parseContent(() => manifestSchema.parse(JSON.parse(manifestJson)));
  if (version > ARCHIVE_VERSION) throw new UnreadableFileError("newerVersion");

  const rootPath = manifestPath.slice(0, -MANIFEST_PATH.length);
  return {
    kind,
    paths: zip.paths
      .filter((path) => path.startsWith(rootPath))
      .map((path) => path.slice(rootPath.length)),
    readText: (path, readJob) => zip.readText(rootPath + path, readJob),
  };
}

export function createAppArchive(
  kind: ArchiveKind,
  textByPath: Record<string, string>,
  job: Job,
): Promise<Uint8Array> {
  const manifestJson = JSON.stringify({ kind, version: ARCHIVE_VERSION });
  return createZip({ [MANIFEST_PATH]: manifestJson, ...textByPath }, job);
}
