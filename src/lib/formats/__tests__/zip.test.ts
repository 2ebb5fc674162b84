import JSZip from "jszip";
import { createJob } from "@/lib/jobs/job";
import { UnreadableFileError } from "../errors";
import { openZip } from "../zip";

test("an entry with a changed byte is refused", async () => {
  const bytes = await new JSZip()
    .file("score.json", '{"fret":3}')
    .generateAsync({ type: "nodebuffer" });
  bytes.write('{"fret":7}', bytes.indexOf('{"fret":3}'));

  const archive = await openZip(bytes);

  await expect(archive.readText("score.json", createJob())).rejects.toThrow(UnreadableFileError);
});
