// Usage: npx tsx scripts/extractBasicPitch.ts
// Extracts Spotify's Basic Pitch model (Apache-2.0) from its PyPI package. Needs pip, which only
// downloads the wheel: nothing is installed or run.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import JSZip from "jszip";

const REQUIREMENT = "basic-pitch==0.4.0";
const WHEEL_NAME = "basic_pitch-0.4.0-py2.py3-none-any.whl";
const WHEEL_SHA256 = "738adb503aae7fdfc7d1e1511aa0ce35052315f260a19531ef4c356708425db0";
const OUTPUT_PATH_BY_ENTRY = {
  "basic_pitch/saved_models/icassp_2022/nmp.onnx": "assets/models/basic-pitch.onnx",
  "basic_pitch-0.4.0.dist-info/NOTICE": "assets/models/basic-pitch.NOTICE.txt",
};

async function downloadWheel(): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), "basic-pitch-"));
  try {
    const options = ["--no-deps", "--only-binary=:all:", "--dest", directory];
    execFileSync("pip", ["download", ...options, REQUIREMENT], { stdio: "inherit" });
    return await readFile(join(directory, WHEEL_NAME));
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function extractModel(): Promise<void> {
  const wheel = await downloadWheel();
  const checksum = createHash("sha256").update(wheel).digest("hex");
  if (checksum !== WHEEL_SHA256) {
    throw new Error(`${WHEEL_NAME} has SHA-256 ${checksum}, expected ${WHEEL_SHA256}`);
  }
  const archive = await JSZip.loadAsync(wheel);
  for (const [entryName, outputPath] of Object.entries(OUTPUT_PATH_BY_ENTRY)) {
    await writeFile(outputPath, await archive.files[entryName].async("uint8array"));
  }
}

void extractModel();
