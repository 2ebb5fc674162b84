import { createSubJob } from "@/lib/jobs/job";
import { assembleScore, createImportReport, type TrackDraft } from "../../conversion/assembleScore";
import { assertTrackCount } from "../../limits";
import type { ImportContext, ImportResult } from "../../types";
import { SOFTWARE_NAME } from "../vocabulary";
import { createBars, createBarSpans } from "./bars";
import { readDocument } from "./document";
import { mergeDuplicateStaves } from "./duplicateStaves";
import { createTrackDraft, padPickups } from "./tracks";
import { correctTuningOctave } from "./tuning";
import type { Part, Staff } from "./types";

const PARSE_PROGRESS_FRACTION = 0.85;

/** Lists the staves that have notes. A part that is silent throughout keeps one. */
function listUsedStaves(part: Part): Staff[] {
  const staves = Object.values(part.staffByNumber);
  const usedStaves = staves.filter((staff) => staff.hasNotes);
  return usedStaves.length > 0 ? usedStaves : staves.slice(0, 1);
}

/** Numbers the staves of a part that becomes several tracks, such as a piano's two. */
function getTrackName(staff: Staff, staves: readonly Staff[]): string {
  const { name } = staff.part;
  const partStaves = staves.filter((other) => other.part === staff.part);
  return name && partStaves.length > 1 ? `${name} ${partStaves.indexOf(staff) + 1}` : name;
}

export async function readMusicXml(
  bytes: Uint8Array,
  context: ImportContext,
): Promise<ImportResult> {
  const parseJob = createSubJob(context.job, 0, PARSE_PROGRESS_FRACTION);
  const { title, software, parts, writtenBars } = await readDocument(bytes, parseJob);
  const barSpans = createBarSpans(writtenBars);
  const { uniqueStaves, notationOnlyCount } = mergeDuplicateStaves(parts.flatMap(listUsedStaves));
  assertTrackCount(uniqueStaves.length);
  for (const staff of uniqueStaves) {
    staff.isExact = software === SOFTWARE_NAME;
    if (!staff.isExact) correctTuningOctave(staff);
  }

  const report = createImportReport();
  report.notationOnlyNoteCount = notationOnlyCount;
  for (const { hasJump, lyricCount, markingCount } of writtenBars) {
    if (hasJump) report.omittedJumpCount++;
    report.omittedLyricCount += lyricCount;
    report.omittedMarkingCount += markingCount;
  }

  const trackJob = createSubJob(context.job, PARSE_PROGRESS_FRACTION, 1);
  const tracks: TrackDraft[] = [];
  for (const staff of uniqueStaves) {
    await trackJob.reportProgress(tracks.length / uniqueStaves.length);
    tracks.push(createTrackDraft(staff, getTrackName(staff, uniqueStaves), barSpans, report));
  }
  padPickups(tracks, barSpans);
  return assembleScore({ title, bars: createBars(writtenBars, barSpans), tracks, report }, context);
}
