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

const DEVICE_TEST = "<rootDir>/apps/mobile/test/device.test.tsx";

const withRecordings = (pattern) =>
  process.env.LAVINA_RECORDINGS ? [pattern] : [];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    transform: {
      "\\.m?[jt]sx?$": [
        "<rootDir>/test/support/jestTransformer.js",
        { platform },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
    modulePathIgnorePatterns: ["<rootDir>/(dev|apps/mobile)/dist"],
    // Reading a global is slow in Jest's sandbox, and these are read in hot loops.
    sandboxInjectedGlobals: [
      "Array",
      "JSON",
      "Math",
      "Number",
      "Object",
      "String",
    ],
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    ...createProject(platform, platform, testMatch),
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/support/jestEnvironment.js",
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^@lodev09/react-native-true-sheet$":
        "<rootDir>/test/support/trueSheetMock.tsx",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: "100%",
  projects: [
    createProject("node", "ios", [
      "<rootDir>/{packages,dev}/**/*.test.ts",
      ...withRecordings("<rootDir>/test/recordings/*.test.ts"),
    ]),
    createPhoneProject("ios", [
      "<rootDir>/apps/**/*.test.{ts,tsx}",
      ...withRecordings("<rootDir>/test/recordings/app/*.test.ts"),
    ]),
    createPhoneProject("android", [DEVICE_TEST]),
  ],
};
