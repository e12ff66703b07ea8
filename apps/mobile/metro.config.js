const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in a browser, and pdf.js reads its character maps from files.
config.resolver.assetExts.push('wasm', 'bcmap');

// jschardet's usual build needs Node's zlib, so phones take the one for browsers.
config.resolver.resolveRequest = (context, name, platform) => {
  const conditions = name === 'jschardet' ? { unstable_conditionNames: ['browser'] } : null;
  return context.resolveRequest(conditions ? { ...context, ...conditions } : context, name, platform);
};

module.exports = config;
