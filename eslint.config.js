const js = require("@eslint/js");
const importPlugin = require("eslint-plugin-import");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");
const typescript = require("typescript-eslint");

const SRC = "./apps/mobile/src";

/** Each may import only those on later lines. */
const FEATURES = [
  ["tours", "emergency"],
  ["offline"],
  ["shop"],
  ["map"],
  ["weather", "knowledge"],
  ["bulletin"],
  ["settings"],
];
const LAYERS = [
  ["device"],
  ["screens", "navigation"],
  ["stores"],
  ...FEATURES,
  ["components"],
  ["hooks"],
  ["lib"],
  ["providers"],
  ["i18n"],
  ["constants"],
];

const folders = (names) => names.map((name) => `${SRC}/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(0, index + 1).flat()),
  })),
  ...FEATURES.flat().map((feature) => ({
    target: folders(LAYERS.flat().filter((name) => name !== feature)),
    from: `${SRC}/${feature}`,
    except: ["./index.ts"],
    message: "Enter a feature through its index.",
  })),
  { target: ["./apps", "./packages"], from: ["./dev", "./test"] },
  { target: "./packages", from: "./apps" },
  { target: "./packages/domain", from: "./packages/institute" },
];

const NOT_IN_HERMES = [
  ...[
    "toSorted",
    "formatToParts",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
    "symmetricDifference",
    "throwIfAborted",
  ].map((property) => ({ property })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
];

const WEB_ONLY_CLASS =
  "/(^| )(grid|block|inline|fixed|sticky|overflow-(auto|scroll|x|y)|space-[xy]|divide|whitespace|text-ellipsis|break-|bg-gradient|outline|blur|backdrop|tabular|order-|w-fit|object-|origin-|list-|cursor|bg-opacity|truncate|font-bold|(first|last|odd|even|focus-visible):)/";

const WEB_ONLY_SYNTAX = {
  selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=${WEB_ONLY_CLASS}], TemplateElement[value.raw=${WEB_ONLY_CLASS}])`,
  message: "NativeWind gives this class no effect, or another one, on phones.",
};

/** A level's colour, label and name without its freshness, and a screen's own test for "outdated". */
const UNMARKED_LEVEL_SYNTAX = [
  "ImportSpecifier[imported.name=/^(DangerColors|LevelBadge|ratingLabel|spokenRating)$/]",
  "TemplateElement[value.raw='bulletin.level.']",
  ":matches(BinaryExpression, SwitchCase) > Literal[value='outdated']",
].map((selector) => ({
  selector,
  message:
    "Draw a level with ForecastBadge, useForecastFormat or OutdatedHatching, which add its freshness.",
}));

/** These files add the freshness, draw nothing when outdated, word a past level, or explain the scale itself. */
const UNMARKED_LEVEL_FILES = [
  "bulletin/{symbols,status,changes}/**",
  "bulletin/list/ForecastRow.tsx",
  "bulletin/map/{layers,LocatorMap,Legend,LegendSheet,SnowBadge}.*",
  "bulletin/{useForecastFormat,useSlopeMatchFormat,wording}.ts",
  "bulletin/detail/Explanation.tsx",
  "map/{MarkerSymbol.tsx,bulletin/forecastAreas.ts}",
  "knowledge/*/Scale{Card,Figure}.tsx",
];

module.exports = typescript.config(
  {
    ignores: ["**/dist", "**/.expo", "**/nativewind-env.d.ts", "test-results"],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{apps,packages,dev}/**/*.{ts,tsx}"],
    ignores: ["**/test/**"],
    plugins: { import: importPlugin, "react-hooks": reactHooks },
    settings: {
      "import/resolver": { node: { extensions: [".ts", ".tsx", ".js"] } },
      "import/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: ["**/test/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["@lavina/dev", "@lavina/mobile", "@lavina/*/*"] },
      ],
      "no-restricted-syntax": ["error", WEB_ONLY_SYNTAX],
    },
  },
  {
    files: [`${SRC}/**/*.{ts,tsx}`],
    ignores: ["**/test/**", ...folders(UNMARKED_LEVEL_FILES)],
    rules: {
      "no-restricted-syntax": [
        "error",
        WEB_ONLY_SYNTAX,
        ...UNMARKED_LEVEL_SYNTAX,
      ],
    },
  },
  {
    files: ["packages/domain/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["@lavina/*", "react*", "expo*", "node:*"] },
      ],
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES,
        { object: "Date", property: "now" },
      ],
    },
  },
);
