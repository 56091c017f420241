module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/server"],
  testMatch: ["**/*.test.ts"],
  testTimeout: 120_000,
  globalSetup: "<rootDir>/test/sharing/serverSetup.ts",
  globalTeardown: "<rootDir>/test/sharing/serverTeardown.ts",
};
