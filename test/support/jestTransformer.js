// Babel needs minutes to transform the app's dependencies on a cold cache, and esbuild seconds.
// So Babel gets only the files that need one of its plugins.
const { transformSync } = require("@babel/core");
const babelJest = require("babel-jest");
const esbuild = require("esbuild");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const appBabelConfig = require("../../apps/mobile/babel.config");

const FLOW_PRAGMA = /@(no)?flow\b/;
const HOISTED_MOCK = /\bjest\s*\.mock\(/;
const WORKLET_IMPORT =
  /from "react-native-(reanimated|gesture-handler|worklets)"/;
const FEATURE_INDEX = /[\\/]mobile[\\/]src[\\/]\w+[\\/]index\.ts$/;

/** As in the app's bundle, importing a feature's store does not evaluate its screens. */
const LAZY_BABEL_CONFIG = {
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
};

const CONFIG_FINGERPRINT = JSON.stringify([
  fs.readFileSync(__filename, "utf8"),
  appBabelConfig,
  esbuild.version,
  require("babel-preset-expo/package.json").version,
]);

const isDependency = (filename) => filename.includes("node_modules");

function needsAppPreset(source, filename) {
  return (
    HOISTED_MOCK.test(source) ||
    (!isDependency(filename) && WORKLET_IMPORT.test(source))
  );
}

function stripFlowTypes(source, filename) {
  return transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    plugins: [
      require.resolve("babel-plugin-syntax-hermes-parser"),
      require.resolve("@babel/plugin-transform-flow-strip-types"),
    ],
  }).code;
}

function transformWithEsbuild(source, filename, platform) {
  const code = FLOW_PRAGMA.test(source)
    ? stripFlowTypes(source, filename)
    : source;
  return esbuild.transformSync(code, {
    sourcefile: filename,
    loader: /\.(tsx?)$/.exec(filename)?.[1] ?? "jsx",
    format: "cjs",
    target: "node20",
    supported: { "dynamic-import": false },
    sourcemap: isDependency(filename) ? false : "both",
    jsx: "automatic",
    jsxImportSource: isDependency(filename) ? "react" : "nativewind",
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    // As in Babel, a class field without an initialiser only declares a type.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

function hashInputs(...inputs) {
  return createHash("sha1")
    .update([CONFIG_FINGERPRINT, ...inputs].join("\0"))
    .digest("hex");
}

/** Jest's own cache is per project, so each platform would compile all of React Native again. */
function transformDependency(source, filename, platform, cacheDirectory) {
  const cacheKey = hashInputs(
    source.includes("EXPO_OS") && platform,
    filename,
    source,
  );
  const cachePath = path.join(cacheDirectory, "dependencies", cacheKey);
  if (fs.existsSync(cachePath))
    return { code: fs.readFileSync(cachePath, "utf8") };

  const { code } = transformWithEsbuild(source, filename, platform);
  // Another worker must never read a partly written file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  fs.writeFileSync(temporaryPath, code);
  fs.renameSync(temporaryPath, cachePath);
  return { code };
}

exports.createTransformer = ({ platform }) => {
  const caller = { name: "metro", bundler: "metro", platform };
  const appBabel = babelJest.createTransformer({ ...appBabelConfig, caller });
  const lazyBabel = babelJest.createTransformer({
    ...LAZY_BABEL_CONFIG,
    caller,
  });
  return {
    getCacheKey: (source, filename) => hashInputs(platform, filename, source),
    process(source, filename, options) {
      if (needsAppPreset(source, filename))
        return appBabel.process(source, filename, options);
      if (FEATURE_INDEX.test(filename))
        return lazyBabel.process(source, filename, options);
      return isDependency(filename)
        ? transformDependency(
            source,
            filename,
            platform,
            options.config.cacheDirectory,
          )
        : transformWithEsbuild(source, filename, platform);
    },
  };
};
