const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is then evaluated when it is first used, so a screen costs nothing at the start until it is opened.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The browser's barcode decoder is served with the app, and not from the CDN that it would otherwise use.
config.resolver.assetExts.push('wasm');

module.exports = config;
