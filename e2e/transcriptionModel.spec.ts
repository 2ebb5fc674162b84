// Runs the bundled model in Node. These tests are here because Jest cannot load ONNX Runtime.
import { expect, test } from "@playwright/test";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createJob } from "@/lib/jobs/job";
import { renderNarrowClick } from "@/lib/listening/narrowClick";
import { computeActivations } from "@/lib/transcription/activations";
import { listChordPitches } from "@/lib/transcription/chords";
import { decodeChords } from "@/lib/transcription/decodeChords";
import { createRecordingClick } from "@/lib/transcription/recordingClick";
import { MODEL_SAMPLE_RATE } from "@/lib/transcription/types";
import { loadModelFile } from "../bench/support/loadModel";
import {
  createNoise,
  createPcmAudio,
  createSilence,
  mixSignals,
  renderPlucks,
} from "../test/syntheticAudio";

const SIGNAL_OPTIONS = { durationSec: 3, sampleRate: MODEL_SAMPLE_RATE };

/** Renders the click at full scale, as a phone's microphone hears its own speaker, over room noise. */
function renderClickTrack() {
  const samples = createSilence(SIGNAL_OPTIONS);
  for (const { timeSec, pitch } of createRecordingClick(120, 4).getEvents(
    0,
    SIGNAL_OPTIONS.durationSec,
  )) {
    samples.set(renderNarrowClick(pitch, MODEL_SAMPLE_RATE), timeSec * MODEL_SAMPLE_RATE);
  }
  return mixSignals(samples, createNoise({ ...SIGNAL_OPTIONS, levelDbfs: -65 }));
}

async function transcribePitches(samples) {
  const model = await loadModelFile("assets/models/basic-pitch.onnx");
  const audio = createPcmAudio(samples, MODEL_SAMPLE_RATE);
  const activations = await computeActivations(audio, {
    model,
    job: createJob(),
    hasClick: true,
  });
  await model.releaseModel();
  return decodeChords(activations, createInstrument(STANDARD_TUNING)).map(listChordPitches);
}

test("silence has no notes", async () => {
  expect(await transcribePitches(createSilence(SIGNAL_OPTIONS))).toEqual([]);
});

test("the click alone has no notes", async () => {
  expect(await transcribePitches(renderClickTrack())).toEqual([]);
});

test("a click far louder than the guitar neither adds notes nor hides them", async () => {
  const plucks = [
    { timeSec: 0.5, pitches: [57], durationSec: 1.2 },
    { timeSec: 1.75, pitches: [72], durationSec: 1.2 },
  ];
  const guitar = renderPlucks(plucks, { ...SIGNAL_OPTIONS, levelDbfs: -42 });
  expect(await transcribePitches(mixSignals(guitar, renderClickTrack()))).toEqual([[57], [72]]);
});
