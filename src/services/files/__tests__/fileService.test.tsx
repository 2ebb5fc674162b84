import { shareAsync } from "expo-sharing";
import { fileService } from "..";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** The characters that RFC 3986, and so java.net.URI, allows in a path. */
const VALID_FILE_URI_PATTERN = /^file:\/\/[\w\-.~!$&'()*+,;=:@/%]+$/;

test.each(["Riff [live].mid", "2^3 {solo}.mid", "F# 100% Café.mid"])(
  "shares %s under a valid URI that keeps the name",
  async (name) => {
    await fileService.shareBytes(Uint8Array.of(1), { name, mimeType: "audio/midi" });

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(VALID_FILE_URI_PATTERN);
    expect(decodeURIComponent(uri.split("/").at(-1))).toBe(name);
  },
);
