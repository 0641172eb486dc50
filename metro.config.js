const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm', 'tflite', 'woff2');

// The demo build takes `name.demo.ts` over `name.ts`, so its stand-ins are absent from every other bundle.
if (process.env.TRACKER_DEMO) config.resolver.sourceExts.unshift('demo.ts', 'demo.tsx');

// A module is evaluated when first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
