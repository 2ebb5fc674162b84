import JSZip from "jszip";
import { createJob } from "@/lib/jobs/job";
import { UnreadableFileError } from "../errors";
import { createMeasureLimitCheck } from "../musicxml/container";
import { openZip } from "../zip";

test("an entry with a changed byte is refused", async () => {
  const bytes = await new JSZip()
    .file("score.json", '{"fret":3}')
    .generateAsync({ type: "nodebuffer" });
  bytes.write('{"fret":7}', bytes.indexOf('{"fret":3}'));

  const archive = await openZip(bytes);

  await expect(archive.readText("score.json", createJob())).rejects.toThrow(UnreadableFileError);
});

function checkPartsInChunks(measureCounts) {
  const xml = measureCounts
    .map((count) => `<part>${"<measure></measure>".repeat(count)}</part>`)
    .join("");
  const checkChunk = createMeasureLimitCheck();
  for (const chunk of xml.match(/.{1,23}/g)) checkChunk(new TextEncoder().encode(chunk));
}

test("a part past the measure limit is refused while it is unzipped", () => {
  expect(() => checkPartsInChunks([5001])).toThrow(UnreadableFileError);
});

test("the measures of separate parts do not add up", () => {
  expect(() => checkPartsInChunks([5000, 5000])).not.toThrow();
});
