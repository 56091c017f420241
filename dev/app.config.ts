import type { ExpoConfig } from "expo/config";

/** The dev entry runs in a browser, so it needs none of the root's native settings. */
const config: ExpoConfig = {
  name: "Offhand",
  slug: "offhand-dev",
  platforms: ["web"],
  web: { favicon: "../assets/favicon.png" },
  experiments: { reactCompiler: true },
};

export default config;
