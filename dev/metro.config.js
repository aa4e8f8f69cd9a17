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

module.exports = config;
