const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Shared by the phone app and its browser preview. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The default leaves one core idle, which on two cores doubles a cold build.
  config.maxWorkers = availableParallelism();
  // With `inlineRequires`, a module is evaluated when it is first used, and not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: "./global.css",
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
