import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/** Writes XML files into the Android app's res directory. The keys are paths such as "xml/shortcuts.xml". */
export const withAndroidResources: ConfigPlugin<Record<string, string>> = (config, contentsByPath) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      for (const [relativePath, contents] of Object.entries(contentsByPath)) {
        const filePath = path.join(directory, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${contents}\n`);
      }
      return modConfig;
    },
  ]);
