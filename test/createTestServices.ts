import { createEmitter } from "@/lib/common/emitter";
import { Transport } from "@/lib/playback/transport";
import { createPurchaseService } from "@/services/purchase/createPurchaseService";
import { StandInBilling } from "../dev/standInBilling";
import { createMemoryFiles } from "./memoryFiles";
import { createMemoryStorage } from "./memoryStorage";
import { createRecordingAudioOutput } from "./recordingAudioOutput";

function createTestMicrophone() {
  const frameEmitter = createEmitter();
  const microphone = {
    isGranted: true,
    activeCaptureCount: 0,
    emitFrame: frameEmitter.emitEvent,
    requestPermission: async () => microphone.isGranted,
    hasPermission: async () => microphone.isGranted,
    async startCapture(onFrame) {
      const removeListener = frameEmitter.addListener(onFrame);
      microphone.activeCaptureCount++;
      return () => {
        removeListener();
        microphone.activeCaptureCount--;
      };
    },
  };
  return microphone;
}

async function rejectAsUnavailable() {
  throw new Error("This service needs a device; pass an override to createTestServices");
}

/** Real transport and purchase logic over in-memory devices. */
export function createTestServices(overrides = {}) {
  const billing = new StandInBilling(createMemoryStorage());
  const interruptionEmitter = createEmitter();
  const analyticsEvents = [];
  return {
    billing,
    analyticsEvents,
    transport: new Transport(createRecordingAudioOutput()),
    audioSession: {
      claimSession: async () => () => {},
      addInterruptionListener: interruptionEmitter.addListener,
      emitInterruption: interruptionEmitter.emitEvent,
      setPlaybackNotification: async () => {},
    },
    audioFiles: { getDurationSec: rejectAsUnavailable, decodeFile: rejectAsUnavailable },
    microphone: createTestMicrophone(),
    storage: createMemoryStorage(),
    storageLock: { acquireLock: async () => true },
    files: createMemoryFiles(),
    inference: { loadModel: rejectAsUnavailable },
    purchase: createPurchaseService(billing, async () => true),
    analyticsSink: { sendEvent: (event) => void analyticsEvents.push(event) },
    ...overrides,
  };
}
