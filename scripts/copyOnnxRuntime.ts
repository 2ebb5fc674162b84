// Copies ONNX Runtime's browser files, which Metro cannot bundle, into <project root>/public.
import { cpSync } from "node:fs";
import { dirname, join } from "node:path";

const RUNTIME_FILE_NAMES = ["ort.wasm.bundle.min.mjs", "ort-wasm-simd-threaded.wasm"];

const [projectRoot] = process.argv.slice(2);
const sourceDirectory = dirname(require.resolve("onnxruntime-web"));
for (const fileName of RUNTIME_FILE_NAMES) {
  cpSync(join(sourceDirectory, fileName), join(projectRoot, "public", "onnxruntime", fileName));
}
