const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Serves CanvasKit, the browser build of Skia, from the installed package.
config.resolver.assetExts.push('wasm');

module.exports = config;
