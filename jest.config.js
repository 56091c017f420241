const { readdirSync } = require("node:fs");
const path = require("node:path");

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "@reduxjs",
  "@noble",
  "immer",
  "react-redux",
  "uuid",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const MOCK_DIRECTORY = path.join(__dirname, "test/setup/mocks");
const libraryMocks = readdirSync(MOCK_DIRECTORY).map((fileName) => path.join(MOCK_DIRECTORY, fileName));

const roots = ["<rootDir>/src", "<rootDir>/test"];

function createPhoneProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots,
    testMatch: ["**/*.test.tsx"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\.tsx$"] : [],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", ...libraryMocks],
    setupFilesAfterEnv: ["<rootDir>/test/setup/screenTests.ts"],
    // The preset's Babel caller, with React Compiler turned on as in the bundles.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns,
  };
}

/** Domain and service tests (*.test.ts) run in Node; screen tests (*.test.tsx) under both phone presets. */
module.exports = {
  testTimeout: 120_000,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "512MB",
  projects: [
    { displayName: "node", roots, testMatch: ["**/*.test.ts"], transformIgnorePatterns },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
