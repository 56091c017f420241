import { defineConfig } from "@playwright/test";
import which from "which";

const APP_PORT = Number(process.env.APP_PORT ?? 8082);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx expo start dev --port ${APP_PORT}`,
    env: { EXPO_OFFLINE: "1" },
    // Requesting the bundle builds it, so that no test's timeout includes the first build.
    url: `http://localhost:${APP_PORT}/dev/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&transform.reactCompiler=true&unstable_transformProfile=hermes-stable`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
