const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const rootConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
// The app's files lie outside this project root, and Metro only reloads what it watches.
config.watchFolders.push(join(__dirname, "../src"), join(__dirname, "../assets"));

module.exports = config;
