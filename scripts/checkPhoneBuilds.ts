// Checks what can be checked of the phone builds without a native SDK.
import assert from "node:assert";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import notices from "@/data/generated/notices.json";
import packageJson from "../package.json";
import { listBundledSources, listPackageDirectories } from "./bundleContents";

const NATIVE_DIRECTORIES = { ios: ["ios", "apple"], android: ["android"] };
type PhonePlatform = keyof typeof NATIVE_DIRECTORIES;

function assertEmpty(names: readonly string[], message: string): void {
  assert(names.length === 0, `${message}: ${names.join(", ")}`);
}

function checkBundle(platform: PhonePlatform): void {
  const sourcePaths = listBundledSources(platform);
  assert(sourcePaths.includes("/src/App.tsx"), `The ${platform} source map lacks /src/App.tsx`);
  assertEmpty(
    sourcePaths.filter((path) => /^\/(dev|test)\/|^\/src\/.*\.web\.tsx?$/.test(path)),
    `The ${platform} bundle holds development or browser code`,
  );
  assertEmpty(
    listPackageDirectories(sourcePaths).filter(
      (directory) =>
        !notices.packages.some(({ name }) => directory.endsWith(`node_modules/${name}`)),
    ),
    "Run scripts/buildNotices.ts; these bundled packages have no notice",
  );
  console.log(`${platform}: ${sourcePaths.length} modules bundled, none from dev/ or test/`);
}

function readAutolinkingConfig<Config>(command: string, platform: string): Config {
  const commandArguments = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", commandArguments, { encoding: "utf8" }));
}

function checkAutolinking(platform: PhonePlatform): void {
  const { modules } = readAutolinkingConfig<{ modules: { packageName: string }[] }>(
    "resolve",
    platform === "ios" ? "apple" : platform,
  );
  const { dependencies } = readAutolinkingConfig<{ dependencies: object }>(
    "react-native-config",
    platform,
  );

  const nativePackages = [
    ...Object.keys(packageJson.dependencies).map((name) => ({
      name,
      directory: join("node_modules", name),
    })),
    ...readdirSync("modules").map((name) => ({ name, directory: join("modules", name) })),
  ].filter(({ directory }) =>
    NATIVE_DIRECTORIES[platform].some((name) => existsSync(join(directory, name))),
  );

  // Expo links its own kind of module; every other package has to be in React Native's list.
  const unlinkedPackages = nativePackages.filter(({ name, directory }) =>
    existsSync(join(directory, "expo-module.config.json"))
      ? !modules.some(({ packageName }) => packageName === name)
      : !(name in dependencies),
  );
  assertEmpty(
    unlinkedPackages.map(({ name }) => name),
    `Not linked on ${platform}`,
  );
  console.log(`${platform}: all ${nativePackages.length} native dependencies are linked`);
}

for (const platform of ["ios", "android"] as const) {
  checkBundle(platform);
  checkAutolinking(platform);
}
