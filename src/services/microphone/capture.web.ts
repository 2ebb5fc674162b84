import { FRAME_SIZE, type MicrophoneFrame } from "@/lib/audio/types";
import { audioDevice } from "@/services/audio/device";
import type { StartCapture } from "./types";

const PROCESSOR_NAME = "frame-capture";

// Metro cannot emit a worklet module, so the processor is loaded from its source text.
const PROCESSOR_SOURCE = `
registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
  samples = new Float32Array(${FRAME_SIZE});
  sampleCount = 0;
  timeSec = 0;
  isActive = true;

  constructor() {
    super();
    this.port.onmessage = () => { this.isActive = false; };
  }

  process([[block]]) {
    if (!block) return this.isActive;
    if (this.sampleCount === 0) this.timeSec = currentTime;
    this.samples.set(block, this.sampleCount);
    this.sampleCount += block.length;
    if (this.sampleCount === ${FRAME_SIZE}) {
      this.port.postMessage({ samples: this.samples, sampleRate, timeSec: this.timeSec });
      this.sampleCount = 0;
    }
    return this.isActive;
  }
});`;

const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

let processorLoad: Promise<void> | null = null;

export const startCapture: StartCapture = async (onFrame, onFailure) => {
  const context = audioDevice.getContext() as AudioContext;
  processorLoad ??= context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: "text/javascript" })),
  );
  await processorLoad;

  // A page that is capturing may start its audio clock without a tap, so the stream comes first.
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
  const [track] = stream.getAudioTracks();
  const releaseClaim = await audioDevice.claimSession("capture").catch((error: unknown) => {
    track.stop();
    throw error;
  });

  const source = context.createMediaStreamSource(stream);
  const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: "explicit",
  });
  processor.port.onmessage = (event: MessageEvent<MicrophoneFrame>) => onFrame(event.data);
  track.addEventListener("ended", onFailure);
  source.connect(processor);

  return () => {
    processor.port.onmessage = null;
    processor.port.postMessage("stop");
    processor.port.close();
    source.disconnect();
    // Chromium keeps the track while the context runs, and the listener would keep its screen too.
    track.removeEventListener("ended", onFailure);
    track.stop();
    releaseClaim();
  };
};
