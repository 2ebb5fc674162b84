import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { Transport } from "@/lib/playback/transport";
import { createAudioOutput } from "./audio/createAudioOutput";
import { audioDevice } from "./audio/device";
import { SAMPLE_ASSETS } from "./audio/sampleAssets";
import { audioDecoder } from "./audioFiles/decoder";
import { createFilePlayer } from "./audioFiles/filePlayer";
import { fileService } from "./files";
import { inferenceService } from "./inference";
import { microphone } from "./microphone";
import { storageLock } from "./storage/lock";
import type { DeviceServices } from "./types";

export function createDeviceServices(): DeviceServices {
  const output = createAudioOutput(audioDevice, ({ sound, pitch }) =>
    fileService.readAsset(SAMPLE_ASSETS[sound][pitch]),
  );
  const transport = new Transport(output);

  return {
    transport,
    audioSession: audioDevice,
    audioFiles: {
      ...audioDecoder,
      createPlayer: (uri) => createFilePlayer(uri, transport, audioDevice),
    },
    microphone,
    storage: createAsyncStorage("fretwren"),
    storageLock,
    files: fileService,
    inference: inferenceService,
  };
}
