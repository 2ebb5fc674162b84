import { getTabHeight, NOTATION_HEIGHT, stackBands, STRING_SPACING } from "./bands";
import { hasConnector } from "./columns";
import type { ContentPosition, MeasurePlan, PlacedMeasure, StaffStyle, System } from "./types";

/** The widths of the signs that open a measure, in order; 0 for a sign that is not shown. */
interface SignWidths {
  clef: number;
  key: number;
  timeSignature: number;
  repeat: number;
}

export interface VerticalExtent {
  top: number;
  bottom: number;
}

export const REPEAT_SIGN_WIDTH = 15;
const NOTATION_CLEF_WIDTH = 35;
const TAB_CLEF_WIDTH = 25;
const KEY_ACCIDENTAL_WIDTH = 11;
const TIME_SIGNATURE_DIGIT_WIDTH = 16;
const SIGN_GAP = 7;
/** A last system that would need more stretch than this is left short. */
const MAX_LAST_SYSTEM_STRETCH = 2.2;
const SHORT_SYSTEM_STRETCH = 1.4;

export function getSignWidths(
  plan: MeasurePlan,
  isSystemStart: boolean,
  style: StaffStyle,
): SignWidths {
  const { key, previousKey, measure, previousTimeSig, bar } = plan;
  const widths = { clef: 0, key: 0, timeSignature: 0, repeat: 0 };
  if (isSystemStart) widths.clef = style.hasNotation ? NOTATION_CLEF_WIDTH : TAB_CLEF_WIDTH;

  // A change to C major or A minor shows naturals for the previous key.
  const accidentalCount = Math.abs(key.fifths || previousKey.fifths);
  const hasKeySignature = style.hasNotation && style.clef !== "percussion" && accidentalCount > 0;
  if (hasKeySignature && (isSystemStart || key.fifths !== previousKey.fifths)) {
    widths.key = SIGN_GAP + accidentalCount * KEY_ACCIDENTAL_WIDTH;
  }
  if (measure.timeSig !== previousTimeSig) {
    const digitCount = /\d\d/.test(measure.timeSig) ? 2 : 1;
    widths.timeSignature = SIGN_GAP + digitCount * TIME_SIGNATURE_DIGIT_WIDTH;
  }
  if (bar.repeatStart) {
    const followsSign = widths.clef + widths.key + widths.timeSignature > 0;
    widths.repeat = REPEAT_SIGN_WIDTH + (followsSign ? SIGN_GAP : 0);
  }
  return widths;
}

function getOpeningWidth(plan: MeasurePlan, isSystemStart: boolean, style: StaffStyle): number {
  const { clef, key, timeSignature, repeat } = getSignWidths(plan, isSystemStart, style);
  return clef + key + timeSignature + repeat;
}

function getClosingWidth(plan: MeasurePlan, measureCount: number): number {
  if (plan.bar.repeatCount) return REPEAT_SIGN_WIDTH;
  return plan.measureIndex === measureCount - 1 ? SIGN_GAP : 0;
}

function continuesPreviousMeasure({ bar, content }: MeasurePlan): boolean {
  const startsWithConnector = content.voices.some(({ beats }) =>
    beats[0]?.beat.notes.some(hasConnector),
  );
  return startsWithConnector || bar.endings !== undefined;
}

/** Fills one system with as many of `plans` from `startIndex` as fit, and justifies it. */
export function createSystem(
  plans: readonly MeasurePlan[],
  startIndex: number,
  style: StaffStyle,
): System {
  let signsWidth = 0;
  let contentWidth = 0;
  let endIndex = startIndex;
  for (; endIndex < plans.length; endIndex++) {
    const plan = plans[endIndex];
    const isSystemStart = endIndex === startIndex;
    const addedSignsWidth =
      getOpeningWidth(plan, isSystemStart, style) + getClosingWidth(plan, plans.length);
    const addedWidth = addedSignsWidth + plan.content.naturalWidth;
    if (!isSystemStart && signsWidth + contentWidth + addedWidth > style.width) break;
    signsWidth += addedSignsWidth;
    contentWidth += plan.content.naturalWidth;
  }

  const fullStretch = Math.max(1, (style.width - signsWidth) / contentWidth);
  const isLast = endIndex === plans.length;
  const isShort = isLast && fullStretch > MAX_LAST_SYSTEM_STRETCH;
  const stretch = isShort ? SHORT_SYSTEM_STRETCH : fullStretch;
  const systemPlans = plans.slice(startIndex, endIndex);
  let right = 0;
  const measures = systemPlans.map((plan, index): PlacedMeasure => {
    const left = right;
    const contentLeft = left + getOpeningWidth(plan, index === 0, style);
    const width = plan.content.naturalWidth * stretch;
    right = contentLeft + width + getClosingWidth(plan, plans.length);
    return { plan, left, right, contentLeft, extraWidth: width - plan.content.end.offset };
  });

  const { bandTops, height } = stackBands(systemPlans, style);
  return {
    style,
    measures,
    previousPlan: continuesPreviousMeasure(plans[startIndex]) ? plans[startIndex - 1] : undefined,
    nextPlan: !isLast && continuesPreviousMeasure(plans[endIndex]) ? plans[endIndex] : undefined,
    isLast,
    bandTops,
    height,
    scale: Math.min(1, style.width / (signsWidth + contentWidth)),
  };
}

/** Returns the x within its system of a beat or column of `measure`. */
export function getContentX(measure: PlacedMeasure, position: ContentPosition): number {
  return measure.contentLeft + position.offset + position.extraWidthFraction * measure.extraWidth;
}

export function getStringY(system: System, string: number): number {
  return system.bandTops.tab + (string - 1) * STRING_SPACING;
}

/** Lists the top and bottom lines of each staff of `system`, upper staff first. */
export function listStaffExtents({ style, bandTops }: System): VerticalExtent[] {
  const extents: VerticalExtent[] = [];
  if (style.hasNotation) {
    extents.push({ top: bandTops.notation, bottom: bandTops.notation + NOTATION_HEIGHT });
  }
  if (style.hasTab) extents.push({ top: bandTops.tab, bottom: bandTops.tab + getTabHeight(style) });
  return extents;
}
