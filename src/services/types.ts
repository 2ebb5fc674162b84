import type { Transport } from "@/lib/playback/transport";
import type { AnalyticsSink } from "./analytics/types";
import type { AudioSession } from "./audio/types";
import type { AudioFileService } from "./audioFiles/types";
import type { FileService } from "./files/types";
import type { InferenceService } from "./inference/types";
import type { Microphone } from "./microphone/types";
import type { PurchaseService } from "./purchase/types";
import type { KeyValueStorage, StorageLock } from "./storage/types";

/** The services that are real in every entry point. */
export interface DeviceServices {
  transport: Transport;
  audioSession: AudioSession;
  audioFiles: AudioFileService;
  microphone: Microphone;
  storage: KeyValueStorage;
  storageLock: StorageLock;
  files: FileService;
  inference: InferenceService;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  purchase: PurchaseService;
  analyticsSink: AnalyticsSink;
}
