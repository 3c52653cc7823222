const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app.
config.resolver.assetExts.push('wasm');
// Exports inline this setting, and Metro's cache would go on serving the previous value.
config.cacheVersion = `promo:${process.env.EXPO_PUBLIC_PROMO_URL}`;

// Inline requires evaluate a module on first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
