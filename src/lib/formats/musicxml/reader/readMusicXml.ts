import { createSubJob } from "@/lib/jobs/job";
import { assembleScore, createImportReport, type TrackDraft } from "../../conversion/assembleScore";
import { assertTrackCount } from "../../limits";
import type { ImportContext, ImportResult } from "../../types";
import { SOFTWARE_NAME } from "../vocabulary";
import { createBars, createBarSpans } from "./bars";
import { copyChordSymbols } from "./chordSymbols";
import { readDocument } from "./document";
import { mergeDuplicateStaves } from "./duplicateStaves";
import { createTrackDraft, padPickups } from "./tracks";
import { correctTuningOctave } from "./tuning";
import type { Part, Staff } from "./types";

const PARSE_PROGRESS_FRACTION = 0.85;

/** Merges the staves without notes into the first with notes, or else into the first of all. */
function mergeSilentStaves(part: Part): Staff[] {
  const staves = Object.values(part.staffByNumber);
  const mainStaff = staves.find((staff) => staff.hasNotes) ?? staves[0];
  const isKept = (staff: Staff): boolean => staff.hasNotes || staff === mainStaff;
  for (const staff of staves) {
    if (!isKept(staff)) copyChordSymbols(staff, mainStaff);
  }
  return staves.filter(isKept);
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
  const { uniqueStaves, notationOnlyCount } = mergeDuplicateStaves(
    parts.flatMap(mergeSilentStaves),
  );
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
