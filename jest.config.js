const expoPreset = require("jest-expo/jest-preset");

const SCRIPT_PATTERN = "\\.[jt]sx?$";
const ASSET_TRANSFORM = { "\\.(flac|onnx)$": "<rootDir>/test/assetTransformer.js" };

const MODULE_ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

// Packages that publish untranspiled or ES module sources.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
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

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  moduleNameMapper: MODULE_ALIASES,
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
};

function createPhoneProject(platform) {
  const [transformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
  const scriptTransform = [
    transformer,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, platform },
      // Screens load through import(), which Jest's module system cannot run as written.
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  ];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
    transform: {
      [SCRIPT_PATTERN]: scriptTransform,
      "\\.mjs$": scriptTransform,
      ...ASSET_TRANSFORM,
    },
  };
}

// `*.test.ts` files run in plain Node; `*.test.tsx` files run under both phone presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      transform: {
        "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }],
        ...ASSET_TRANSFORM,
      },
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
