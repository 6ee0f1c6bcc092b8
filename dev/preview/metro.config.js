const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// Metro watches workspaces only, and the fakes are in none.
config.watchFolders.push(join(__dirname, "../fakes"));

module.exports = config;
