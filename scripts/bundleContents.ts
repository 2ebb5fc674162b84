import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export type BundlePlatform = "ios" | "android" | "web";

/** Exports the production bundle of `platform` and lists its source files, such as "/src/App.tsx". */
export function listBundledSources(platform: BundlePlatform): string[] {
  const exportDirectory = mkdtempSync(join(tmpdir(), "bundle-"));
  execFileSync(
    "npx",
    ["expo", "export", "--platform", platform, "--source-maps", "--output-dir", exportDirectory],
    {
      env: { ...process.env, EXPO_OFFLINE: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );

  const bundleDirectory = join(exportDirectory, "_expo/static/js", platform);
  const sourcePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")).sources,
    );
  rmSync(exportDirectory, { recursive: true });
  return sourcePaths;
}

/** Lists the directories of the packages that `sourcePaths` come from. */
export function listPackageDirectories(sourcePaths: readonly string[]): string[] {
  const directories = sourcePaths.flatMap(
    (sourcePath) => /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)\//.exec(sourcePath)?.[1] ?? [],
  );
  return [...new Set(directories)];
}
