import { isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import { decodeXML } from "entities";
import { createSubJob, type Job } from "@/lib/jobs/job";
import { assertMeasureCount } from "../limits";
import type { ZipArchive } from "../zip";
import { decodeXmlBytes, parseXml } from "./parseXml";
import { findChild } from "./xml";

const CONTAINER_PATH = "META-INF/container.xml";
const MEASURE_END_TAG = "</measure>";

async function readDeclaredPath(zip: ZipArchive, job: Job): Promise<string> {
  const xml = decodeXmlBytes(await zip.readBytes(CONTAINER_PATH, job));
  const container = await parseXml(xml, { namesWithAttributes: new Set(["rootfile"]), job });
  const rootFile = findChild(findChild(container, "rootfiles"), "rootfile");
  return decodeXML(rootFile?.attributes["full-path"] ?? "");
}

/** Finds the score in a compressed MusicXML file, or in a plain zip without a container file. */
export async function findRootFilePath(zip: ZipArchive, job: Job): Promise<string | undefined> {
  if (zip.paths.includes(CONTAINER_PATH)) {
    const declaredPath = await readDeclaredPath(zip, createSubJob(job, 0, 0));
    if (zip.paths.includes(declaredPath)) return declaredPath;
  }
  return zip.paths.find((path) => /\.(music)?xml$/i.test(path) && !path.endsWith(CONTAINER_PATH));
}

/** Refuses a file as soon as one part passes the measure limit, so that the rest is not unzipped. */
export function createMeasureLimitCheck(): (chunk: Uint8Array) => void {
  let measureCount = 0;
  let unfinishedTag = "";
  return (chunk) => {
    const text = unfinishedTag + isomorphicDecode(chunk);
    for (const endTag of text.match(/<\/(measure|part)>/g) ?? []) {
      measureCount = endTag === MEASURE_END_TAG ? measureCount + 1 : 0;
      assertMeasureCount(measureCount);
    }
    unfinishedTag = text.slice(text.lastIndexOf(">") + 1).slice(-MEASURE_END_TAG.length);
  };
}
