// Finds the pairs of notes that a tie, hammer-on, pull-off or slide joins.
import { hasConnector } from "../layout/columns";
import { getContentX } from "../layout/system";
import type { MeasurePlan, System, WrittenBeat, WrittenNote } from "../layout/types";
import type { PlacedNote } from "./noteAnchors";

export interface Connection {
  origin: PlacedNote;
  target: PlacedNote;
  hasTwoVoices: boolean;
}

interface PlacedBeat {
  /** Undefined for a measure in which the voice is empty. */
  writtenBeat: WrittenBeat | undefined;
  x: number;
  hasTwoVoices: boolean;
}

/** The length of a connector that has no origin in its system. */
const LEAD_IN_LENGTH = 24;

/** Lists the beats of one voice, with one more from each neighbouring system. */
function listPlacedBeats(system: System, voiceIndex: number): PlacedBeat[] {
  const { previousPlan, measures, nextPlan } = system;
  const placedBeats: PlacedBeat[] = [];
  const getBeats = (plan?: MeasurePlan): WrittenBeat[] =>
    plan?.content.voices[voiceIndex]?.beats ?? [];

  function addBeat(plan: MeasurePlan | undefined, x: number, writtenBeat?: WrittenBeat): void {
    placedBeats.push({ writtenBeat, x, hasTwoVoices: plan?.content.voices.length === 2 });
  }

  addBeat(previousPlan, 0, getBeats(previousPlan).at(-1));
  for (const measure of measures) {
    const beats = getBeats(measure.plan);
    if (beats.length === 0) addBeat(measure.plan, measure.left);
    for (const beat of beats) addBeat(measure.plan, getContentX(measure, beat), beat);
  }
  addBeat(nextPlan, measures[measures.length - 1].right, getBeats(nextPlan)[0]);
  return placedBeats;
}

function findOrigin({ writtenBeat, x }: PlacedBeat, { note }: WrittenNote): PlacedNote | null {
  const writtenNote = writtenBeat?.notes.find(
    (other) => other.note.string === note.string && other.note.drumPitch === note.drumPitch,
  );
  return writtenBeat && writtenNote ? { writtenBeat, writtenNote, x } : null;
}

export function findConnections(system: System, voiceIndex: number): Connection[] {
  const placedBeats = listPlacedBeats(system, voiceIndex);
  const connections: Connection[] = [];
  for (let index = 1; index < placedBeats.length; index++) {
    const { writtenBeat, x, hasTwoVoices } = placedBeats[index];
    if (!writtenBeat) continue;
    const isOutgoing = index === placedBeats.length - 1;
    for (const writtenNote of writtenBeat.notes) {
      if (!hasConnector(writtenNote.note)) continue;
      const target = { writtenBeat, writtenNote, x, isHidden: isOutgoing };
      const foundOrigin = findOrigin(placedBeats[index - 1], writtenNote);
      if (isOutgoing && !foundOrigin) continue;
      const origin =
        foundOrigin && index > 1
          ? foundOrigin
          : { ...(foundOrigin ?? target), x: x - LEAD_IN_LENGTH, isHidden: true };
      connections.push({ origin, target, hasTwoVoices });
    }
  }
  return connections;
}
