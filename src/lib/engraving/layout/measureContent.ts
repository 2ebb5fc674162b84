import { getBeatTicks, getTimeSignatureTicks } from "@/lib/score/time";
import type { Beat, KeySignature, Measure } from "@/lib/score/types";
import { getBandHeights } from "./bands";
import { assignPositions, createColumns } from "./columns";
import { findStemGroups, findTupletGroups } from "./rhythmGroups";
import type { MeasureContent, StaffStyle, WrittenBeat, WrittenVoice } from "./types";
import { assignDirections } from "./voiceDirections";
import { assignWrittenNotes } from "./writtenNotes";

interface ContentInput {
  measure: Measure;
  key: KeySignature;
  isPickup: boolean;
  style: StaffStyle;
}

const MIN_MEASURE_WIDTH = 90;
const MIN_PICKUP_WIDTH = 56;

/** Keyed by `Measure.beats`, which keeps its identity when an insertion renumbers the measure. */
const contentCache = new WeakMap<Beat[], { input: ContentInput; content: MeasureContent }>();

function createVoice(beats: Beat[], timeSig: string): WrittenVoice {
  let endTick = 0;
  const writtenBeats = beats.map((beat): WrittenBeat => {
    const tick = endTick;
    endTick += getBeatTicks(beat);
    return {
      beat,
      tick,
      notes: [],
      stemDirection: 1,
      restStaffStep: 0,
      offset: 0,
      extraWidthFraction: 0,
    };
  });
  const tupletGroups = findTupletGroups(writtenBeats);
  const stemGroups = findStemGroups(writtenBeats, tupletGroups, timeSig);
  return { beats: writtenBeats, endTick, side: -1, stemGroups, tupletGroups };
}

function createContent({ measure, key, isPickup, style }: ContentInput): MeasureContent {
  const voices = [createVoice(measure.beats, measure.timeSig)];
  if (measure.secondVoice?.length) {
    voices.push(createVoice(measure.secondVoice, measure.timeSig));
  }
  const contentTicks = Math.max(voices[0].endTick, voices[1]?.endTick ?? 0);
  const fullTicks = getTimeSignatureTicks(measure.timeSig);
  const lengthTicks =
    isPickup && contentTicks > 0 ? contentTicks : Math.max(contentTicks, fullTicks);

  const columns = createColumns(voices, lengthTicks);
  const beatsInTimeOrder = columns.flatMap((column) => column.beats);
  assignWrittenNotes(beatsInTimeOrder, key, style);
  assignDirections(voices, columns, style.clef);
  const filledWidth = assignPositions(columns, voices, lengthTicks, style);

  return {
    voices,
    columns,
    lengthTicks,
    end: { offset: filledWidth, extraWidthFraction: 1 },
    naturalWidth: Math.max(filledWidth, isPickup ? MIN_PICKUP_WIDTH : MIN_MEASURE_WIDTH),
    bandHeights: getBandHeights(voices, style),
    isOverfull: contentTicks > fullTicks,
  };
}

function isSameInput(cached: ContentInput, input: ContentInput): boolean {
  return (
    cached.style === input.style &&
    cached.key === input.key &&
    cached.isPickup === input.isPickup &&
    cached.measure.timeSig === input.measure.timeSig &&
    cached.measure.secondVoice === input.measure.secondVoice
  );
}

/** Spells, groups and spaces the beats of one measure, without drawing anything. */
export function getMeasureContent(input: ContentInput): MeasureContent {
  const cached = contentCache.get(input.measure.beats);
  if (cached && isSameInput(cached.input, input)) return cached.content;
  const content = createContent(input);
  contentCache.set(input.measure.beats, { input, content });
  return content;
}
