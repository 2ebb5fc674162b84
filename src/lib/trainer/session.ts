import { findPositions, type NeckPosition, type Instrument } from "@/lib/instrument/geometry";
import { getPitchClass } from "@/lib/instrument/pitch";
import { getPitchClassAt, includesPosition } from "@/lib/theory/positions";
import type { TimedAnswer } from "./drills";
import { createNoteSteps, type PlaybackStep, SLOW_NOTE_SEC } from "./playbackSteps";
import type { DrillPrompt } from "./prompts/types";

export type DrillResponse =
  | { kind: "position"; position: NeckPosition }
  | { kind: "option"; option: string }
  | { kind: "pitch"; pitch: number };

export interface Verdict extends TimedAnswer {
  response: DrillResponse;
}

export interface DrillSession {
  prompt: DrillPrompt;
  /** The correct taps so far; only a phrase takes more than one. */
  foundPositions: readonly NeckPosition[];
  /** Null until the prompt is answered. */
  verdict: Verdict | null;
  answers: readonly TimedAnswer[];
}

export function startPrompt(prompt: DrillPrompt, answers: readonly TimedAnswer[]): DrillSession {
  return { prompt, foundPositions: [], verdict: null, answers };
}

/** A microphone cannot identify the string, so any octave within the asked string's range counts. */
function isInAskedRange(
  { askedString }: DrillPrompt,
  pitch: number,
  instrument: Instrument,
): boolean {
  if (askedString === undefined) return true;
  return findPositions(instrument, pitch).some(({ string }) => string === askedString);
}

function isCorrectResponse(
  { prompt, foundPositions }: DrillSession,
  response: DrillResponse,
  instrument: Instrument,
): boolean {
  const expectedPositions = prompt.answerPositions.at(foundPositions.length) ?? [];
  switch (response.kind) {
    case "option":
      return response.option === prompt.choice?.correctOption;
    case "position":
      return includesPosition(expectedPositions, response.position);
    case "pitch":
      return (
        isInAskedRange(prompt, response.pitch, instrument) &&
        expectedPositions.some(
          (position) => getPitchClassAt(instrument, position) === getPitchClass(response.pitch),
        )
      );
  }
}

/** Scores `response` against a `session` that has no verdict yet. */
export function applyResponse(
  session: DrillSession,
  response: DrillResponse,
  elapsedMs: number,
  instrument: Instrument,
): DrillSession {
  const isCorrect = isCorrectResponse(session, response, instrument);
  let { foundPositions } = session;
  if (isCorrect && response.kind === "position") {
    foundPositions = [...foundPositions, response.position];
    const isComplete = foundPositions.length === session.prompt.answerPositions.length;
    if (!isComplete) return { ...session, foundPositions };
  }
  return {
    ...session,
    foundPositions,
    verdict: { isCorrect, elapsedMs, response },
    answers: [...session.answers, { isCorrect, elapsedMs }],
  };
}

/** Returns the sound that follows `response`: the solution after a miss, or else one short step. */
export function getFeedbackSteps(
  { prompt, verdict }: DrillSession,
  response: DrillResponse,
  instrument: Instrument,
): PlaybackStep[] {
  if (verdict?.isCorrect === false) return prompt.solution;
  if (response.kind !== "position") return prompt.solution.slice(-1);
  return createNoteSteps(instrument, [response.position], SLOW_NOTE_SEC);
}
