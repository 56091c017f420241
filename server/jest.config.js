module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/server"],
  testMatch: ["**/*.test.ts"],
  testTimeout: 120_000,
  // Fastify's inject() loads this ES module.
  transformIgnorePatterns: ["/node_modules/(?!cookie/)"],
  globalSetup: "<rootDir>/test/sharing/serverSetup.ts",
  globalTeardown: "<rootDir>/test/sharing/serverTeardown.ts",
};
