import { createId } from "@/lib/common/createId";
import { createUniqueTuningName } from "@/lib/instrument/customTuning";
import { getOpenPitches, type Tuning } from "@/lib/instrument/tuning";

export function hasOpenPitches(tuning: Tuning, openPitches: readonly number[]): boolean {
  return getOpenPitches(tuning).join() === openPitches.join();
}

/**
 * Returns the one of `tunings` that has the strings of `incoming`, or else a new custom tuning
 * whose id and name clash with none of them. An equal id is not enough: it may have been edited.
 */
export function resolveTuning(
  incoming: Tuning,
  tunings: readonly Tuning[],
): { tuning: Tuning; isNew: boolean } {
  const openPitches = getOpenPitches(incoming);
  const matches = tunings.filter((tuning) => hasOpenPitches(tuning, openPitches));
  const match = matches.find((tuning) => tuning.id === incoming.id) ?? matches.at(0);
  if (match) return { tuning: match, isNew: false };

  const id = tunings.some((tuning) => tuning.id === incoming.id) ? createId() : incoming.id;
  const name = createUniqueTuningName(incoming.name, tunings);
  return { tuning: { id, name, builtIn: false, strings: incoming.strings }, isNew: true };
}
