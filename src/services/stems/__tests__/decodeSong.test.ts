import { decodeSong } from "@/services/stems/decodeSong";

const FILE = { name: "song.mp3", uri: "picked", byteCount: 1000 };

function createDecoder({ declaredSec = 60, actualSec = declaredSec, channelCount = 2 } = {}) {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(actualSec * 100));
  return {
    getDurationSec: async () => declaredSec,
    decodeFile: jest.fn(async () => ({ channels, sampleRate: 100 })),
  };
}

const rejectCall = () => Promise.reject(new Error("Invalid data"));

test("a song over ten minutes is refused before decoding", async () => {
  const decoder = createDecoder({ declaredSec: 601 });
  await expect(decodeSong(decoder, FILE)).rejects.toMatchObject({ code: "tooLong" });
  expect(decoder.decodeFile).not.toHaveBeenCalled();
});

test("ten minutes plus encoder padding is accepted", async () => {
  const audio = await decodeSong(createDecoder({ declaredSec: 600.25 }), FILE);
  expect(audio.channels[0]).toHaveLength(60_025);
});

test("a song that declares no length is accepted", async () => {
  const audio = await decodeSong(createDecoder({ declaredSec: Infinity, actualSec: 30 }), FILE);
  expect(audio.channels[0]).toHaveLength(3000);
});

test.each([
  ["tooLong", createDecoder({ declaredSec: 300, actualSec: 700 }), FILE],
  ["tooManyChannels", createDecoder({ channelCount: 6 }), FILE],
  ["decodeFailed", { ...createDecoder(), decodeFile: rejectCall }, FILE],
  ["unsupportedFormat", { getDurationSec: rejectCall }, FILE],
  ["emptyFile", createDecoder({ declaredSec: 0 }), FILE],
  ["emptyFile", { getDurationSec: rejectCall }, { ...FILE, byteCount: 0 }],
])("a refused file reports %s", async (code, decoder, file) => {
  await expect(decodeSong(decoder, file)).rejects.toMatchObject({ code });
});
