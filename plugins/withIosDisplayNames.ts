import { readFileSync, writeFileSync } from "node:fs";

import { type ConfigPlugin, IOSConfig, withFinalizedMod } from "expo/config-plugins";

const DISPLAY_NAME_SETTING = /(INFOPLIST_KEY_CFBundleDisplayName) = .*;/g;

/** Gives the extensions the app's name. Otherwise the share sheet would offer "expo-sharing-extension". */
const withIosDisplayNames: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = readFileSync(projectPath, "utf8");
      writeFileSync(projectPath, project.replace(DISPLAY_NAME_SETTING, `$1 = "${modConfig.name}";`));
      return modConfig;
    },
  ]);

export default withIosDisplayNames;
