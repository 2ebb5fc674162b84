// The store imports this module at start-up, so it must not import the lessons.
import { z } from "zod";

export const lessonProgressSchema = z.object({
  lessonId: z.string().min(1),
  state: z.enum(["locked", "available", "completed"]),
  /** The time of the first completion. */
  completedAt: z.iso.datetime().optional(),
  /** True if no completion was scored through the microphone. */
  selfAssessed: z.boolean().optional(),
  /** True if the lesson was completed only through its unit's test. */
  testedOut: z.boolean().optional(),
  /** The highest passing score in the lesson's own exercise. */
  bestPercent: z.int().min(0).max(100).optional(),
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;

function combineRecords(left: LessonProgress, right: LessonProgress): LessonProgress {
  if (right.state !== "completed") return left;
  if (left.state !== "completed") return right;
  const timestamps = [left, right].flatMap(({ completedAt }) => completedAt ?? []);
  const percents = [left, right].flatMap(({ bestPercent }) => bestPercent ?? []);
  return {
    lessonId: left.lessonId,
    state: "completed",
    completedAt: timestamps.sort().at(0),
    selfAssessed: left.selfAssessed && right.selfAssessed,
    testedOut: left.testedOut && right.testedOut,
    bestPercent: percents.length > 0 ? Math.max(...percents) : undefined,
  };
}

/** Returns one record per lesson, with the earliest completion time and the best result. */
export function mergeLessonProgress(
  current: readonly LessonProgress[],
  incoming: readonly LessonProgress[],
): LessonProgress[] {
  const recordsByLessonId = new Map<string, LessonProgress>();
  for (const record of [...current, ...incoming]) {
    const existingRecord = recordsByLessonId.get(record.lessonId);
    recordsByLessonId.set(
      record.lessonId,
      existingRecord ? combineRecords(existingRecord, record) : record,
    );
  }
  return [...recordsByLessonId.values()];
}
