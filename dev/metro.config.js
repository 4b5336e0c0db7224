const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, edits in src/ do not refresh the preview.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
