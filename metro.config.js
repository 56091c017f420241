const { getDefaultConfig } = require("expo/metro-config");

const { copyVendorFiles } = require("./scripts/copyVendorFiles");

copyVendorFiles(__dirname);

const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// A module is evaluated when it is first used, so start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is inlined into the bundle, and Metro's cache would keep that of an earlier build.
config.cacheVersion += process.env.EXPO_PUBLIC_SHARING_URL ?? "";

module.exports = config;
