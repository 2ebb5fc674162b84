const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = require("../metro.config").resolver.assetExts;
// The app's files lie outside this project root, and Metro only reloads what it watches.
config.watchFolders.push(join(__dirname, "../src"), join(__dirname, "../assets"));

module.exports = config;
