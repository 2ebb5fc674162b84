const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("flac", "onnx");
// In an export, a module is evaluated on first use, not at start-up.
config.transformer.getTransformOptions = async (_entryFiles, { dev }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: !dev },
});

module.exports = config;
