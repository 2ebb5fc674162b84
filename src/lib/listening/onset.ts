/** About 50 dB on the tuner's scale, which household noise seldom reaches. */
const MIN_DISTINCT_POWER = 2.5e-5;
const MIN_DISTINCT_FLUX_DB = 8;
/** The pick or finger touches the string this long before it lets go, and far more quietly. */
const MAX_CONTACT_LEAD_SEC = 0.14;
const MAX_CONTACT_POWER_RATIO = 0.04;

export interface Onset {
  timeSec: number;
  fluxDb: number;
  /** The highest power just after the onset. */
  power: number;
}

/** Tests whether `onset` is loud or sharp enough to count as playing without a pitch to prove it. */
export function isDistinctOnset({ power, fluxDb }: Onset): boolean {
  return power >= MIN_DISTINCT_POWER || fluxDb >= MIN_DISTINCT_FLUX_DB;
}

/** Removes each onset that is only the pick touching the string before the next one. */
export function removePickContacts(onsets: readonly Onset[]): Onset[] {
  return onsets.filter(({ timeSec, power }, index) => {
    const next = onsets.at(index + 1);
    if (!next || next.timeSec - timeSec > MAX_CONTACT_LEAD_SEC) return true;
    return power > MAX_CONTACT_POWER_RATIO * next.power;
  });
}
