import type { PcmAudio } from "@/lib/audio/types";

interface DecodedBuffer {
  numberOfChannels: number;
  sampleRate: number;
  getChannelData: (channelIndex: number) => Float32Array;
}

/** Returns views of the channels of `buffer`, without copying them. */
export function readPcmAudio(buffer: DecodedBuffer): PcmAudio {
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
    buffer.getChannelData(channelIndex),
  );
  return { channels, sampleRate: buffer.sampleRate };
}
