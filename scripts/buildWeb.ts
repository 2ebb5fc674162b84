// Exports <project root>/dist for the browser, with a service worker that precaches every file.
// Usage: tsx scripts/buildWeb.ts <project root> [options for expo export]
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { generateSW } from "workbox-build";

const MAX_PRECACHED_FILE_BYTES = 40_000_000;
const REGISTRATION_SCRIPT = `<script>addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));</script>`;

async function buildWeb(projectRoot: string, exportOptions: string[]): Promise<void> {
  execFileSync("npx", ["tsx", "scripts/copyOnnxRuntime.ts", projectRoot], { stdio: "inherit" });
  // By default Metro uses a single worker on two cores.
  const workerOptions = ["--max-workers", String(availableParallelism())];
  execFileSync("npx", ["expo", "export", "--platform", "web", ...workerOptions, ...exportOptions], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });

  const outputDirectory = join(projectRoot, "dist");
  const pagePath = join(outputDirectory, "index.html");
  const page = readFileSync(pagePath, "utf8");
  writeFileSync(pagePath, page.replace("</body>", `${REGISTRATION_SCRIPT}</body>`));

  const { warnings } = await generateSW({
    swDest: join(outputDirectory, "service-worker.js"),
    globDirectory: outputDirectory,
    globPatterns: ["**/*"],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: "/index.html",
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Precaching is incomplete: ${warnings.join("; ")}`);
}

void buildWeb(process.argv[2], process.argv.slice(3));
