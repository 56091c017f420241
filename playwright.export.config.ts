import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

const EXPORT_PORT = Number(process.env.EXPORT_PORT ?? 8083);

/** Runs test/export against the production web export, which has no stand-ins. */
export default defineConfig({
  ...baseConfig,
  use: {
    ...baseConfig.use,
    baseURL: `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 1440, height: 900 },
    hasTouch: false,
  },
  projects: [{ name: "export", testDir: "test/export" }],
  webServer: {
    command: `npm run build:web && npm run serve:web -- --port ${EXPORT_PORT} --quiet`,
    env: { EXPO_OFFLINE: "1" },
    port: EXPORT_PORT,
    timeout: 1_200_000,
    reuseExistingServer: !process.env.CI,
  },
});
