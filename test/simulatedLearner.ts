import type { NeckPosition } from "@/lib/instrument/geometry";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { includesPosition, listWindowPositions } from "@/lib/theory/positions";
import { PROMPT_COUNT } from "@/lib/trainer/drills";
import { DEFAULT_NECK_VIEW } from "@/lib/trainer/neckView";
import { addAnswerToTotals, getTotalsKey, type TotalsByKey } from "@/lib/trainer/positionTotals";
import { createPrompt, type DrillSetup } from "@/lib/trainer/prompts/createPrompt";
import { createRandom } from "./createRandom";

interface Skill {
  accuracy: number;
  typicalMs: number;
}

const USUAL_SKILL: Skill = { accuracy: 0.95, typicalMs: 1800 };
export const WEAK_SKILLS: Record<string, Skill> = {
  inaccurate: { accuracy: 0.4, typicalMs: 1800 },
  slow: { accuracy: 0.95, typicalMs: 4500 },
};

const DRILL_COUNT = 30;
const WEAK_SPOT_COUNT = 8;

const SETUP: DrillSetup = {
  drillId: "name-note",
  instrument: createInstrument(STANDARD_TUNING),
  view: DEFAULT_NECK_VIEW,
  accidentalStyle: "sharps",
  weakSpotsOnly: false,
};

/**
 * Runs note drills, from no history, for a learner who has `weakSkill` at eight random positions.
 * Returns how often those are asked, as a multiple of how often a uniform draw would ask them.
 */
export function measureWeakSpotRatio(weakSkill: Skill, seed: number): number {
  const getRandom = createRandom(seed);
  const positions = listWindowPositions(SETUP.instrument, SETUP.view.fretWindow);
  const chanceShare = WEAK_SPOT_COUNT / positions.length;
  const weakSpots = Array.from(
    { length: WEAK_SPOT_COUNT },
    () => positions.splice(Math.floor(getRandom() * positions.length), 1)[0],
  );

  const totalsByKey: TotalsByKey = {};
  const targets: NeckPosition[] = [];
  while (targets.length < DRILL_COUNT * PROMPT_COUNT) {
    const { target } = createPrompt(SETUP, totalsByKey, targets.at(-1) ?? null, getRandom);
    if (!target) throw new Error(`Drill "${SETUP.drillId}" created a prompt without a target`);
    const { accuracy, typicalMs } = includesPosition(weakSpots, target) ? weakSkill : USUAL_SKILL;
    const answer = {
      isCorrect: getRandom() < accuracy,
      elapsedMs: typicalMs * (0.6 + 0.8 * getRandom()),
    };
    const totalsKey = getTotalsKey(SETUP.instrument, "notes", target);
    totalsByKey[totalsKey] = addAnswerToTotals(totalsByKey[totalsKey], answer);
    targets.push(target);
  }
  const weakTargets = targets.filter((target) => includesPosition(weakSpots, target));
  return weakTargets.length / targets.length / chanceShare;
}
