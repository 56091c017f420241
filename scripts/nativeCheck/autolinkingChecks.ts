import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { type Checks, type LinkedModule, listLinkedModules, ROOT_DIRECTORY } from "./nativeProjects";

const BUILD_FILE_NAME = /^build\.gradle(\.kts)?$|\.podspec$/;

/** ML Kit reports usage to Google. */
function dependsOnMlKit({ sourceDirectories }: LinkedModule): boolean {
  return sourceDirectories.some((directory) =>
    readdirSync(directory)
      .filter((fileName) => BUILD_FILE_NAME.test(fileName))
      .some((fileName) => /mlkit/i.test(readFileSync(path.join(directory, fileName), "utf8"))),
  );
}

export function createAutolinkingChecks(platform: "ios" | "android"): Checks {
  const modules = listLinkedModules(platform);
  return {
    "no linked module depends on ML Kit": () =>
      assert.deepEqual(
        modules.filter(dependsOnMlKit).map(({ name }) => name),
        [],
      ),

    "the local modules are linked": () => {
      const linkedNames = modules.map(({ name }) => name);
      assert.deepEqual(
        readdirSync(path.join(ROOT_DIRECTORY, "modules")).filter((name) => !linkedNames.includes(name)),
        [],
      );
    },
  };
}
