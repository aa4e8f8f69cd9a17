const config = require("../apps/mobile/createMetroConfig")(__dirname);

// @exodus/bytes names the same file in `browser` and in `exports`. Metro applies `browser` first,
// and then warns that the result is not in `exports`.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, moduleName, platform) =>
  resolveRequest(
    moduleName.startsWith("@exodus/bytes/")
      ? { ...context, mainFields: ["main"] }
      : context,
    moduleName,
    platform,
  );

// The browser has its own console, and React would print five lines here for each page load.
config.server.forwardClientLogs = false;

// Terser's compression takes a fifth of a cold build, and a phone's Hermes bundle does not use it.
config.transformer.minifierConfig.compress = false;

// On the web, Expo inlines app.json into a cached module, which would keep the old version number.
config.cacheVersion = require("./app.json").expo.version;

module.exports = config;
