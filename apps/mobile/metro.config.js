const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in a browser, and pdf.js reads its character maps from files.
config.resolver.assetExts.push('wasm', 'bcmap');

module.exports = config;
