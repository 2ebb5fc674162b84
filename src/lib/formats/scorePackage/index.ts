import { z } from "zod";
import { createId } from "@/lib/common/createId";
import { findTuning, type Tuning, tuningSchema } from "@/lib/instrument/tuning";
import { createSubJob } from "@/lib/jobs/job";
import { decodeScore, encodeScore } from "@/lib/score/codec";
import { followsScoreTuning } from "@/lib/score/pitches";
import type { Score } from "@/lib/score/types";
import { createAppArchive, openAppArchive, parseContent } from "../appArchive";
import { createImportReport } from "../conversion/assembleScore";
import { resolveTuning } from "../conversion/resolveTuning";
import { UnreadableFileError } from "../errors";
import {
  assertMeasureCount,
  assertTrackCount,
  assertUnzippedSize,
  MAX_SCORE_FILE_MEGABYTES,
} from "../limits";
import type { ScoreFormat } from "../types";
import { openZip } from "../zip";

const SCORE_PATH = "score.json";
const TUNING_PATH = "tuning.json";

const scoreSizeSchema = z.object({ bars: z.array(z.unknown()), tracks: z.array(z.unknown()) });

/** Runs before `decodeScore`, which takes seconds on a score far past the limits. */
function assertWithinLimits(scoreJson: string): void {
  const { bars, tracks } = parseContent(() => scoreSizeSchema.parse(JSON.parse(scoreJson)));
  assertMeasureCount(bars.length);
  assertTrackCount(tracks.length);
}

function assertStringCounts(score: Score, tuning: Tuning): void {
  const hasMismatch = score.tracks.some(
    (track) => followsScoreTuning(track) && track.stringCount !== tuning.strings.length,
  );
  if (hasMismatch) throw new UnreadableFileError("malformedContent");
}

export const scorePackageFormat: ScoreFormat = {
  extension: "fretwren",
  mimeType: "application/vnd.fretwren.score+zip",

  async readScore(bytes, { tunings, job }) {
    const zip = await openZip(bytes);
    const archive = await openAppArchive(zip, job);
    if (!archive) throw new UnreadableFileError("unknownFormat");
    if (archive.kind === "backup") throw new UnreadableFileError("isBackup");
    assertUnzippedSize(zip.unzippedByteCount, MAX_SCORE_FILE_MEGABYTES);

    const tuningJson = await archive.readText(TUNING_PATH, createSubJob(job, 0, 0));
    const scoreJson = await archive.readText(SCORE_PATH, job);
    assertWithinLimits(scoreJson);
    const score = parseContent(() => decodeScore(scoreJson));
    const packagedTuning = parseContent(() => tuningSchema.parse(JSON.parse(tuningJson)));
    assertStringCounts(score, packagedTuning);
    const { tuning, isNew } = resolveTuning(packagedTuning, tunings);
    return {
      // With a new id, the import can never replace the score that the package was made from.
      score: { ...score, id: createId(), tuningId: tuning.id },
      newTuning: isNew ? tuning : null,
      report: createImportReport(),
    };
  },

  writeScore(score, { tunings, job }) {
    const textByPath = {
      [TUNING_PATH]: JSON.stringify(findTuning(tunings, score.tuningId)),
      [SCORE_PATH]: encodeScore(score),
    };
    return createAppArchive("score", textByPath, job);
  },
};
