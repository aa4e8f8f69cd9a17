const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "react-error-boundary",
  "htmlparser2",
  "dom(handler|utils|elementtype|-serializer)",
  "entities",
  "polylabel",
  "tinyqueue",
  "p-limit",
  "yocto-queue",
  "make-plural",
  "d3-",
  "internmap",
  "@exodus",
  "encoding-sniffer",
  "tinypool",
];

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
  modulePathIgnorePatterns: ["<rootDir>/(dev|apps/mobile)/dist"],
};

const asOnPhone = [
  "babel-jest",
  {
    ...require("./apps/mobile/babel.config"),
    caller: { name: "metro", bundler: "metro", platform: "ios" },
  },
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: "100%",
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: [
        "<rootDir>/{packages,dev}/**/*.test.ts",
        ...(process.env.LAVINA_RECORDINGS
          ? ["<rootDir>/test/recordings/*.test.ts"]
          : []),
      ],
      transform: {
        "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }],
      },
    },
    {
      ...shared,
      displayName: "app",
      preset: "jest-expo",
      testMatch: [
        "<rootDir>/apps/**/*.test.{ts,tsx}",
        ...(process.env.LAVINA_RECORDINGS
          ? ["<rootDir>/test/recordings/app/*.test.ts"]
          : []),
      ],
      testEnvironment: "<rootDir>/test/support/jestEnvironment.js",
      resolver: "react-native-worklets/jest/resolver",
      moduleNameMapper: {
        "^@lodev09/react-native-true-sheet$":
          "<rootDir>/test/support/trueSheetMock.tsx",
      },
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
      transform: { "\\.[jt]sx?$": asOnPhone, "\\.mjs$": asOnPhone },
    },
  ],
};
