const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const rootConfig = require("../metro.config");
const { copyVendorFiles } = require("../scripts/copyVendorFiles");

copyVendorFiles(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
// Browser tests write these while the app runs, and each write would trigger a refresh.
config.resolver.blockList = [...config.resolver.blockList, /\.(light|dark)\.png$/, /[\\/]test-results[\\/]/];

module.exports = config;
