const expoPreset = require("jest-expo/jest-preset");

const SCRIPT_PATTERN = "\\.[jt]sx?$";

const MODULE_ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

// Packages that need Expo's Babel preset.
const NATIVE_PACKAGES = ["(jest-)?react-native", "@react-native", "@?expo"];

// Packages that only publish ES modules. SWC converts these and our own code, many times faster.
const ES_MODULE_PACKAGES = [
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "@exodus/bytes",
  "immer",
  "lucide-react-native",
  "nanoid",
  "pitchy",
  "react-redux",
  "saxen",
  "three",
];

const TRANSFORMED_PACKAGES = [...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES];

const SWC_TRANSFORMER = [
  "@swc/jest",
  { jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } } },
];
const SHARED_TRANSFORM = {
  [SCRIPT_PATTERN]: SWC_TRANSFORMER,
  "\\.mjs$": SWC_TRANSFORMER,
  "\\.(flac|onnx)$": "<rootDir>/test/assetTransformer.js",
};

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  moduleNameMapper: MODULE_ALIASES,
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
};

function createPhoneProject(platform) {
  const [transformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
  const caller = { ...babelOptions.caller, platform };
  const nativeScriptPattern = `/node_modules/(${NATIVE_PACKAGES.join("|")}).*${SCRIPT_PATTERN}`;
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
    transform: {
      [nativeScriptPattern]: [transformer, { ...babelOptions, caller }],
      ...SHARED_TRANSFORM,
    },
  };
}

// `*.test.ts` files run in plain Node; `*.test.tsx` files run under both phone presets, except
// that interactions within one screen, which have no platform branches, run only under iOS.
module.exports = {
  testTimeout: 60_000,
  // By default Jest leaves one core free, which on two cores halves its speed.
  maxWorkers: "100%",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      transform: SHARED_TRANSFORM,
    },
    createPhoneProject("ios"),
    { ...createPhoneProject("android"), testPathIgnorePatterns: ["/src/screens/"] },
  ],
};
